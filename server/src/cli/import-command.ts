import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { Option, type Command } from 'commander';

import type { LocationChoice } from '../admin/companies';
import { REQUIRED_COLUMNS, COLUMNS } from '../import/columns';
import { DATE_ORDERS, type DateOrder } from '../import/dates';
import { readDeliveries } from '../import/deliveries';
import { DECIMAL_MARKS, type DecimalMark } from '../import/numbers';
import { quote } from '../import/problems';
import { IMPORT_LIMITS, readTable } from '../import/table';
import { packagePath } from '../package-root';
import { UsageError } from '../refusal';
import { COMPANY_HELP } from './company-commands';
import { plural, printJson, tell } from './output';
import { changeSite, readSite, siteCommand, type SiteFlags } from './site-access';
import { existingFile } from './target';
import { parseEncoding } from './values';

interface ImportFlags extends SiteFlags, LocationChoice {
  confirmed?: boolean;
  dryRun?: boolean;
  json?: boolean;
  dateOrder?: DateOrder;
  decimal?: DecimalMark;
  encoding?: string;
}

const COLUMN_HELP = `
Columns:  ${REQUIRED_COLUMNS.join(', ')}
Optional: ${COLUMNS.slice(REQUIRED_COLUMNS.length).join(', ')}
Sample:   ${packagePath('samples/schedules.csv')}`;

async function readWithinLimit(file: string): Promise<Buffer> {
  const limit = IMPORT_LIMITS.megabytes * 1024 * 1024;
  const bytes = await buffer(createReadStream(existingFile(file), { end: limit }));
  if (bytes.length > limit) throw new UsageError(`A file may be at most ${IMPORT_LIMITS.megabytes} MB. Split it.`);
  return bytes;
}

async function importFile(file: string, flags: ImportFlags): Promise<void> {
  const { rows, ignoredHeadings } = readTable(await readWithinLimit(file), flags.encoding);
  if (ignoredHeadings.length > 0) tell(`Columns that are not imported: ${ignoredHeadings.map(quote).join(', ')}`);
  const { confirmed, dryRun } = flags;

  await (dryRun ? readSite : changeSite)(flags, async (perform) => {
    const location = await perform('findLocation', flags);
    const deliveries = readDeliveries(rows, { ...flags, location });
    const request = { location, deliveries, confirmed, dryRun };
    const { added, skipped } = await perform('storeImport', request, async (progress) => tell(progress));

    const outcome = `${plural(added, 'schedule')} into ${location.name}, as ${confirmed ? 'confirmed' : 'requested'}`;
    const summary =
      `${dryRun ? 'No problems found. Would import' : 'Imported'} ${outcome}.` +
      (skipped > 0 ? ` Skipped ${plural(skipped, 'schedule')} already there.` : '');
    if (!flags.json) return console.log(summary);
    printJson(deliveries.map(({ schedule }) => schedule));
    tell(summary);
  });
}

export function addImportCommand(program: Command): void {
  siteCommand(program, 'import <file>', 'import schedules from a CSV file, all of them or none')
    .requiredOption('--location <name>', "where the deliveries go; times without a zone are this location's")
    .option('--company <name>', COMPANY_HELP)
    .option('--confirmed', 'import them as confirmed, not as requested')
    .option('--dry-run', 'check the file and change nothing')
    .option('--json', 'print the schedules as POST /schedules bodies; add --dry-run to only print')
    .addOption(new Option('--date-order <order>', 'how to read 03/04/2027').choices(DATE_ORDERS))
    .addOption(new Option('--decimal <mark>', 'how to read 1.234 and 1,234').choices(DECIMAL_MARKS))
    .option('--encoding <name>', "the file's encoding, such as windows-1252 (default: utf-8)", parseEncoding)
    .addHelpText('after', COLUMN_HELP)
    .action(importFile);
}
