#!/usr/bin/env node
import { Command } from 'commander';

import { DatabaseUnavailable } from '../db/database';
import { UsageError } from '../refusal';
import { addServerCommands } from './server-commands';

const program = new Command('dock-scheduling')
  .description('Delivery scheduling and receiving for distribution centers')
  .showHelpAfterError('(add --help for usage)');
addServerCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // System errors, such as a port in use or a folder that cannot be written, explain themselves.
  const explained =
    error instanceof UsageError || error instanceof DatabaseUnavailable || 'syscall' in (error as Error);
  console.error(explained ? `error: ${(error as Error).message}` : error);
  process.exitCode = 1;
}
