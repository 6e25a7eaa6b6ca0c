import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

import { startStandIn } from '../../../../e2e/support/stand-in';

const appFolder = resolve(__dirname, '../../..');

async function compileStyles(platform: string) {
  const tailwind = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'src/global.css'];
  const env = { ...process.env, NATIVEWIND_OS: platform };
  const { stdout } = await promisify(execFile)(process.execPath, tailwind, { cwd: appFolder, env });
  process.env[`STYLES_${platform}`] = JSON.stringify(cssToReactNativeRuntime(stdout, { inlineRem: 16 }));
}

/** Each worker has its own, since every test resets it. */
async function startStandIns(workers: number) {
  const standIns = await Promise.all(Array.from({ length: workers }, () => startStandIn(resolve(appFolder, '..'))));
  standIns.forEach(({ url }, index) => (process.env[`STAND_IN_${index + 1}`] = url));
  Object.assign(globalThis, { stopStandIns: () => Promise.all(standIns.map(({ stop }) => stop())) });
}

export default async function setUp({ maxWorkers }: { maxWorkers: number }) {
  await Promise.all(['ios', 'android'].map(compileStyles));
  await startStandIns(maxWorkers);
}
