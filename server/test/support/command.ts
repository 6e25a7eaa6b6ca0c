import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { packagePath } from '../../src/package-root';

const FROM_SOURCE = [process.execPath, '--import', 'tsx', packagePath('server/src/cli/main.ts')];

/** Runs `dock-scheduling` as a user would, by default from source. */
export function commandLine({ program = FROM_SOURCE, cwd = packagePath('.'), env = {} as NodeJS.ProcessEnv } = {}) {
  const start = (args: string[]) =>
    spawn(program[0]!, [...program.slice(1), ...args], { cwd, env: { ...process.env, DATABASE_URL: '', ...env } });

  async function run(args: string[], input = '') {
    const child = start(args);
    child.stdin.on('error', () => undefined).end(input);
    const [stdout, stderr, [status]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
    return { status, stdout, stderr };
  }

  async function succeed(...args: string[]) {
    const { status, stdout, stderr } = await run(args);
    if (status !== 0) throw new Error(`${args.join(' ')} failed: ${stderr}`);
    return stdout;
  }

  async function serve(...args: string[]) {
    const child = start([...args, '--port', '0']);
    const [exited, complaints] = [once(child, 'exit'), text(child.stderr)];
    const stop = async (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), (await exited)[0]);
    for await (const line of createInterface({ input: child.stdout })) {
      const url = /http:\S+/.exec(line)?.[0];
      if (url) return { url, stop };
    }
    throw new Error(`The server did not start: ${await complaints}`);
  }

  return { run, succeed, serve };
}

export function passwordIn(output: string): string {
  return /^Password: (\S+)$/m.exec(output)![1]!;
}
