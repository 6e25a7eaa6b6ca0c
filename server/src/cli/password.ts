import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { LIMITS } from '@dock-scheduling/domain';
import { Option, type Command } from 'commander';

import { generatePassword, hashPassword } from '../auth/passwords';
import { UsageError } from '../refusal';

const MIN_LENGTH = 8;

export interface PasswordFlags {
  passwordStdin?: boolean;
  generatePassword?: boolean;
}

export function withPasswordOptions(command: Command): Command {
  return command
    .addOption(new Option('--password-stdin', 'read the password from standard input').conflicts('generatePassword'))
    .option('--generate-password', 'make a password and print it once')
    .addHelpText('after', '\nWith neither password option, a terminal is asked for one; elsewhere one is generated.');
}

function check(password: string): string {
  if (password.length < MIN_LENGTH || password.length > LIMITS.passwordLength || /[\r\n]/.test(password)) {
    throw new UsageError(`A password is one line of ${MIN_LENGTH} to ${LIMITS.passwordLength} characters.`);
  }
  return password;
}

/** Undefined if the user leaves it blank. */
async function prompt(): Promise<string | undefined> {
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  const terminal = createInterface({ input: process.stdin, output: nowhere, terminal: true, historySize: 0 });
  const lines = terminal[Symbol.asyncIterator]();
  const ask = async (question: string): Promise<string> => {
    process.stderr.write(question);
    const answer = await lines.next();
    process.stderr.write('\n');
    if (answer.done) throw new UsageError('Cancelled. Nothing was changed.');
    return answer.value;
  };
  try {
    const password = await ask('Password (blank to generate one): ');
    if (password === '') return undefined;
    if (check(password) !== (await ask('Once more: '))) throw new UsageError('The two passwords differ.');
    return password;
  } finally {
    terminal.close();
  }
}

async function chosenPassword(flags: PasswordFlags): Promise<string | undefined> {
  if (flags.generatePassword) return undefined;
  if (process.stdin.isTTY) return prompt();
  return flags.passwordStdin ? check((await text(process.stdin)).replace(/\r?\n$/, '')) : undefined;
}

/** `reveal` prints a generated password. Call it once the password is stored. */
export async function obtainPassword(flags: PasswordFlags): Promise<{ passwordHash: string; reveal: () => void }> {
  const chosen = await chosenPassword(flags);
  const password = chosen ?? generatePassword();
  return {
    passwordHash: await hashPassword(password),
    reveal: () => void (chosen === undefined && console.log(`Password: ${password}`)),
  };
}
