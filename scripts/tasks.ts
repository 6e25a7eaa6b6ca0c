import { packagePath } from '../server/src/package-root';
import { build, PHONES, SERVER, WEB } from './build';
import { installChromiumIfMissing } from './chromium';
import { ProgramFailed, runTool } from './programs';

const SERVER_COMMANDS = ['demo', 'serve', 'stand-in'];
const PARENT_CHECK_MS = 100;
const PLAYWRIGHT = '@playwright/test/cli.js';

async function buildProducts(names: string[]): Promise<void> {
  for (const name of names.length > 0 ? names : [SERVER.name, WEB.name]) {
    const product = [SERVER, WEB, PHONES].find((candidate) => candidate.name === name);
    if (!product) throw new ProgramFailed(`There is no "${name}" to build. Choose server, web or phones.`);
    await build(product);
  }
}

async function buildWebUnlessGiven(): Promise<void> {
  if (!process.env.DOCK_WEB_DIR) await build(WEB);
}

/** Runs the command from source, and in this process, so that signals and the terminal reach it. */
async function cli(args: string[]): Promise<void> {
  const asksForHelp = args.includes('--help') || args.includes('-h');
  if (SERVER_COMMANDS.includes(args[0] ?? '') && !asksForHelp) await buildWebUnlessGiven();
  process.argv.splice(2, Infinity, ...args);
  await import('../server/src/cli/main');
}

async function test(): Promise<void> {
  await installChromiumIfMissing();
  await buildWebUnlessGiven();
  await runTool('vitest/vitest.mjs', ['run']);
  await runTool('jest/bin/jest.js', [], { cwd: packagePath('mobile') });
  await runTool(PLAYWRIGHT, ['test']);
}

async function testPackage(args: string[]): Promise<void> {
  await installChromiumIfMissing();
  await buildProducts([]);
  await runTool(PLAYWRIGHT, ['test', '--config', 'e2e/package', ...args]);
}

const TASKS: Record<string, (args: string[]) => Promise<void>> = {
  build: buildProducts,
  prepare: buildProducts,
  cli,
  test,
  'test-package': testPackage,
  /** Any other TypeScript program of the checkout, such as the benchmark. */
  async script([path = '', ...args]) {
    process.argv.splice(1, Infinity, packagePath(path), ...args);
    await import(new URL(`../${path}`, import.meta.url).href);
  },
};

/** npm passes a signal on to its shell only, and some shells then die and leave this process running. */
function stopWithParent(): void {
  const parent = process.ppid;
  const check = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(check);
    process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_MS).unref();
}

export async function runTask(name: string, args: string[]): Promise<void> {
  if (process.env.npm_lifecycle_event) stopWithParent();
  try {
    await TASKS[name]!(args);
  } catch (error) {
    if (!(error instanceof ProgramFailed)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
