import { CsvError, parse } from 'csv-parse/sync';

import { UsageError } from '../refusal';
import { columnNamed, COLUMNS, readHeader, REQUIRED_COLUMNS, type Column } from './columns';
import { ImportRefused, quote, refuseIfAny, type Problem } from './problems';

export const IMPORT_LIMITS = { megabytes: 20, rows: 50_000, lineLength: 10_000 } as const;

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_ABOVE_HEADER = 100;

export interface Row {
  /** The line of the file on which the row starts. */
  line: number;
  cells: Record<Column, string>;
}

export interface Table {
  rows: Row[];
  ignoredHeadings: string[];
}

interface RawRow {
  line: number;
  cells: string[];
}

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

function decode(bytes: Uint8Array, encoding: string): string {
  // Without `stream`, Node 20 takes windows-1252 for Latin-1 and loses characters such as € and ’.
  const decoder = new TextDecoder(encoding);
  const text = (decoder.decode(bytes, { stream: true }) + decoder.decode()).replace(/\r\n?/g, '\n');
  const fault = text.search(/[\uFFFD\0]/);
  if (fault === -1) return text;
  const message =
    `The text is not ${decoder.encoding.toUpperCase()}. Save the file as "CSV UTF-8", or name its encoding, ` +
    'such as --encoding windows-1252 or --encoding utf-16le.';
  throw new ImportRefused([{ line: countLineBreaks(text.slice(0, fault)) + 1, message }]);
}

/** The header is the line that names most columns. That also shows the delimiter, and passes titles and `sep=` by. */
function findHeader(text: string): { line: number; offset: number; delimiter: string } {
  let best = { line: 0, offset: 0, delimiter: '', named: 1 };
  let offset = 0;
  text.split('\n', LINES_ABOVE_HEADER + 1).forEach((content, index) => {
    for (const delimiter of DELIMITERS) {
      const named = content.slice(0, IMPORT_LIMITS.lineLength).split(delimiter).filter(columnNamed).length;
      if (named > best.named) best = { line: index + 1, offset, delimiter, named };
    }
    offset += content.length + 1;
  });
  if (best.line > 0) return best;
  throw new UsageError(`The file has no header line. It needs the columns ${REQUIRED_COLUMNS.join(', ')}.`);
}

/** `="007"` is how exports keep a spreadsheet from dropping zeros. */
function cleanCell(cell: string): string {
  return cell
    .replace(/\u200B|\uFEFF/g, '')
    .replace(/\p{Zs}/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1');
}

function splitRows(text: string, delimiter: string, firstLine: number): RawRow[] {
  const rows: RawRow[] = [];
  let line = firstLine;
  const collect = (cells: string[]): null => {
    if (cells.some((cell) => cell.trim() !== '')) rows.push({ line, cells: cells.map(cleanCell) });
    if (rows.length > IMPORT_LIMITS.rows + 1) {
      throw new UsageError(`A file may have at most ${IMPORT_LIMITS.rows.toLocaleString('en')} rows. Split it.`);
    }
    line += countLineBreaks(cells.join('')) + 1;
    return null;
  };
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      max_record_size: IMPORT_LIMITS.lineLength,
      on_record: collect,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const tooLong = `The row is longer than ${IMPORT_LIMITS.lineLength.toLocaleString('en')} characters, or a`;
    const start = error.code === 'CSV_MAX_RECORD_SIZE' ? tooLong : 'A';
    throw new ImportRefused([
      { line, message: `${start} cell that opens with a quotation mark does not end with one.` },
    ]);
  }
  return rows;
}

function shapeProblem({ cells }: RawRow, headings: string[], delimiter: string, widest: number): string | undefined {
  // Two stray quotation marks can swallow the rows between them and still leave the right number of cells.
  if (cells.some((cell) => cell.includes('\n') && cell.split(delimiter).length >= REQUIRED_COLUMNS.length)) {
    return 'A cell opens with a quotation mark and runs on into the next rows.';
  }
  const stray = cells.find((cell, index) => cell !== '' && !headings[index]);
  if (stray === undefined && cells.length <= widest) return undefined;
  const fault = stray === undefined ? 'The row has more cells than the header' : `${quote(stray)} is under no heading`;
  return `${fault}. Put quotation marks around a value that contains ${quote(delimiter)}.`;
}

export function readTable(bytes: Uint8Array, encoding = 'utf-8'): Table {
  const text = decode(bytes, encoding);
  const { line, offset, delimiter } = findHeader(text);
  const [header, ...below] = splitRows(text.slice(offset), delimiter, line);
  const headings = header?.cells ?? [];
  const columns = readHeader(headings, line);
  // Files that were joined end to end repeat their header.
  const body = below.filter(({ cells }) => !headings.every((heading, index) => heading === cells[index]));
  // A delimiter at the end of every row is harmless. On some rows only, it means that their cells have shifted.
  const narrowest = body.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const widest = Math.max(headings.length, narrowest);

  refuseIfAny(
    body.flatMap((row): Problem[] => {
      const message = shapeProblem(row, headings, delimiter, widest);
      return message ? [{ line: row.line, message }] : [];
    }),
  );
  const positions = COLUMNS.map((column) => [column, columns.indexOf(column)] as const);
  return {
    rows: body.map((row) => ({
      line: row.line,
      cells: Object.fromEntries(positions.map(([column, index]) => [column, row.cells[index] ?? ''])) as Row['cells'],
    })),
    ignoredHeadings: headings.filter((heading, index) => heading !== '' && !columns[index]),
  };
}
