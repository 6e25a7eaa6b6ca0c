import type { Command } from 'commander';

import type { LocationChoice } from '../admin/companies';
import { UsageError } from '../refusal';
import { printList } from './output';
import { changeSite, readSite, siteCommand, type SiteFlags } from './site-access';
import { parseName, parseTimezone } from './values';

export interface ListFlags extends SiteFlags {
  company?: string;
  json?: boolean;
}

export const COMPANY_HELP = 'the company; needed only when there are several';
const TIMEZONE_HELP = 'IANA timezone, such as America/Sao_Paulo';

export function addCompanyCommands(program: Command): void {
  const company = program.command('company').description('add and list companies');

  siteCommand(company, 'add', 'add a company')
    .requiredOption('--name <name>', "the company's name", parseName)
    .action(async (flags: SiteFlags & { name: string }) => {
      const { name } = await changeSite(flags, (perform) => perform('addCompany', flags), true);
      console.log(`Added the company ${name}.`);
    });

  siteCommand(company, 'list', 'list the companies')
    .option('--json', 'print JSON')
    .action(async (flags: ListFlags) => {
      const companies = await readSite(flags, (perform) => perform('listCompanies', undefined));
      printList(companies, flags.json, { NAME: ({ name }) => name, ID: ({ id }) => id });
    });
}

export function addLocationCommands(program: Command): void {
  const location = program.command('location').description('add, list and change locations');

  siteCommand(location, 'add', 'add a location')
    .option('--company <name>', COMPANY_HELP)
    .requiredOption('--name <name>', "the location's name", parseName)
    .requiredOption('--timezone <zone>', TIMEZONE_HELP, parseTimezone)
    .action(async (flags: SiteFlags & { company?: string; name: string; timezone: string }) => {
      const { name, timezone, company } = await changeSite(flags, (perform) => perform('addLocation', flags));
      console.log(
        `Added ${name} (${timezone}) to ${company}. An admin user adds its docks in the app, under Settings.`,
      );
    });

  siteCommand(location, 'list', 'list the locations')
    .option('--company <name>', 'of this company only')
    .option('--json', 'print JSON')
    .action(async (flags: ListFlags) => {
      printList(await readSite(flags, (perform) => perform('listLocations', flags)), flags.json, {
        COMPANY: ({ company }) => company,
        NAME: ({ name }) => name,
        TIMEZONE: ({ timezone }) => timezone,
        ID: ({ id }) => id,
      });
    });

  siteCommand(location, 'update', 'rename a location or correct its timezone')
    .option('--company <name>', COMPANY_HELP)
    .requiredOption('--location <name>', 'the location to change')
    .option('--name <name>', 'its new name', parseName)
    .option('--timezone <zone>', `its new ${TIMEZONE_HELP}; booked slots keep their instants`, parseTimezone)
    .action(async (flags: SiteFlags & LocationChoice & { name?: string; timezone?: string }) => {
      if (!flags.name && !flags.timezone) throw new UsageError('Say what to change: --name or --timezone.');
      const { name, timezone } = await changeSite(flags, (perform) => perform('updateLocation', flags));
      console.log(`Updated ${name} (${timezone}).`);
    });
}
