import { ROLES, type Role } from '@dock-scheduling/domain';
import { Option, type Command } from 'commander';

import type { Account } from '../admin/users';
import { UsageError } from '../refusal';
import { COMPANY_HELP, type ListFlags } from './company-commands';
import { printList } from './output';
import { obtainPassword, withPasswordOptions, type PasswordFlags } from './password';
import { changeSite, readSite, siteCommand, type SiteFlags } from './site-access';
import { collect, parseEmail, parseName } from './values';

interface UserFlags extends SiteFlags {
  email: string;
}

interface ProfileFlags {
  name: string;
  role: Role;
  location: string[];
}

function userCommand(user: Command, name: string, description: string): Command {
  return siteCommand(user, name, description).requiredOption(
    '--email <address>',
    'what the user signs in with',
    parseEmail,
  );
}

function roleOption(): Option {
  return new Option('--role <role>', 'what the user may do').choices(ROLES);
}

function describe({ email, name, role, locations, disabled }: Account): string {
  return `${name} <${email}>, ${disabled ? 'disabled ' : ''}${role} at ${locations.join(', ')}`;
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('add, list and change users');

  withPasswordOptions(
    userCommand(user, 'add', 'add a user')
      .option('--company <name>', COMPANY_HELP)
      .requiredOption('--name <name>', 'the name that History shows', parseName)
      .addOption(roleOption().makeOptionMandatory())
      .requiredOption('--location <name>', 'a location that the user works at; repeat it for more', collect),
  ).action(async (flags: UserFlags & ProfileFlags & PasswordFlags & { company?: string }) => {
    const { passwordHash, reveal } = await obtainPassword(flags);
    const input = { ...flags, locations: flags.location, passwordHash };
    console.log(`Added ${describe(await changeSite(flags, (perform) => perform('addUser', input)))}.`);
    reveal();
  });

  siteCommand(user, 'list', 'list the users')
    .option('--company <name>', 'of this company only')
    .option('--json', 'print JSON')
    .action(async (flags: ListFlags) => {
      printList(await readSite(flags, (perform) => perform('listUsers', flags)), flags.json, {
        COMPANY: ({ company }) => company,
        'E-MAIL': ({ email }) => email,
        NAME: ({ name }) => name,
        ROLE: ({ role }) => role,
        STATE: ({ disabled }) => (disabled ? 'disabled' : 'active'),
        LOCATIONS: ({ locations }) => locations.join(', '),
      });
    });

  userCommand(user, 'update', "change a user's name, role, locations or e-mail")
    .option('--name <name>', 'the name that History shows', parseName)
    .addOption(roleOption())
    .option('--location <name>', "replaces the user's locations; repeat it for more", collect)
    .option('--new-email <address>', 'what the user signs in with from now on', parseEmail)
    .action(async (flags: UserFlags & Partial<ProfileFlags> & { newEmail?: string }) => {
      const changes = { name: flags.name, role: flags.role, locations: flags.location, email: flags.newEmail };
      if (!Object.values(changes).some(Boolean)) {
        throw new UsageError('Say what to change: --name, --role, --location or --new-email.');
      }
      const account = await changeSite(flags, (perform) => perform('updateUser', { email: flags.email, changes }));
      console.log(`Updated ${describe(account)}.`);
    });

  userCommand(user, 'disable', 'sign a user out everywhere and keep them out; their history stays').action(
    async (flags: UserFlags) => {
      await changeSite(flags, (perform) => perform('setDisabled', { email: flags.email, disabled: true }));
      console.log(`Disabled ${flags.email} and ended their sessions.`);
    },
  );

  userCommand(user, 'enable', 'let a disabled user sign in again').action(async (flags: UserFlags) => {
    const account = await changeSite(flags, (perform) =>
      perform('setDisabled', { email: flags.email, disabled: false }),
    );
    console.log(`Enabled ${describe(account)}.`);
  });

  withPasswordOptions(userCommand(user, 'password', 'set a new password, and sign the user out everywhere')).action(
    async (flags: UserFlags & PasswordFlags) => {
      const { passwordHash, reveal } = await obtainPassword(flags);
      await changeSite(flags, (perform) => perform('setPassword', { email: flags.email, passwordHash }));
      console.log(`Set a new password for ${flags.email} and ended their sessions.`);
      reveal();
    },
  );
}
