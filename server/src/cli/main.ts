#!/usr/bin/env node
import { Command } from 'commander';

import { DatabaseUnavailable } from '../db/database';
import { VERSION } from '../package-root';
import { UsageError } from '../refusal';
import { addBackupCommands } from './backup-commands';
import { addCompanyCommands, addLocationCommands } from './company-commands';
import { addImportCommand } from './import-command';
import { addServerCommands } from './server-commands';
import { addUserCommands } from './user-commands';

const program = new Command('dock-scheduling')
  .description('Delivery scheduling and receiving for distribution centers')
  .version(VERSION)
  .showHelpAfterError('(add --help for usage)');
addServerCommands(program);
addCompanyCommands(program);
addLocationCommands(program);
addUserCommands(program);
addImportCommand(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // System and database errors, such as a port in use or a missing privilege, explain themselves.
  const explained =
    error instanceof UsageError ||
    error instanceof DatabaseUnavailable ||
    ['syscall', 'severity'].some((field) => field in (error as Error));
  console.error(explained ? `error: ${(error as Error).message}` : error);
  process.exitCode = 1;
}
