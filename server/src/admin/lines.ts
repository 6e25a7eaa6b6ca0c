const NEWLINE = 0x0a;
/** Room for the largest import and for the largest photo in hexadecimal. */
const MAX_LINE_BYTES = 128 * 1024 * 1024;

export class LineTooLong extends Error {}

/** Unlike readline, this reads no further ahead than one line, which matters when each line is a photo. */
export async function* readLines(source: AsyncIterable<Buffer>): AsyncGenerator<string> {
  let parts: Buffer[] = [];
  let length = 0;
  for await (let chunk of source) {
    for (let end = chunk.indexOf(NEWLINE); end !== -1; end = chunk.indexOf(NEWLINE)) {
      const line = Buffer.concat([...parts, chunk.subarray(0, end)]).toString();
      [parts, length, chunk] = [[], 0, chunk.subarray(end + 1)];
      yield line;
    }
    parts.push(chunk);
    length += chunk.length;
    if (length > MAX_LINE_BYTES) throw new LineTooLong();
  }
}

/** Resolves once the stream has taken the line, so a slow reader slows the writer down. */
export function writeLine(stream: NodeJS.WritableStream, line: string): Promise<void> {
  return new Promise((resolve, reject) => stream.write(`${line}\n`, (error) => (error ? reject(error) : resolve())));
}
