import { randomUUID } from 'node:crypto';

import type { Role } from '@dock-scheduling/domain';
import { sql } from 'kysely';

import { violatedConstraint } from '../db/database';
import { build } from '../db/query';
import type { Transaction } from '../db/transaction';
import { UsageError } from '../refusal';
import type { Context } from './context';
import { findCompany, pickLocation, readLocations } from './names';

export interface Account {
  id: string;
  email: string;
  name: string;
  role: Role;
  company: string;
  locations: string[];
  disabled: boolean;
}

interface Profile {
  email: string;
  name: string;
  role: Role;
  locations: string[];
}

function readAccounts(tx: Transaction, only: { email?: string; companyId?: string }): Promise<Account[]> {
  return tx.rows(sql<Account>`
    select u.id, u.auth_subject as email, u.name, u.role, c.name as company,
      array(select l.name from user_locations ul join locations l on l.id = ul.location_id
            where ul.user_id = u.id order by l.name) as locations, u.disabled
    from users u join companies c on c.id = u.company_id
    where u.auth_subject = coalesce(${only.email ?? null}, u.auth_subject) and c.id = coalesce(${only.companyId ?? null}, c.id)
    order by c.name, u.auth_subject`);
}

async function findAccount(tx: Transaction, email: string): Promise<Account> {
  const [account] = await readAccounts(tx, { email });
  if (!account) throw new UsageError(`There is no user ${email}. "user list" shows who there is.`);
  return account;
}

async function assignLocations(tx: Transaction, user_id: string, company: string, names: string[]): Promise<void> {
  const locations = await readLocations(tx, company);
  const chosen = [...new Set(names.map((name) => pickLocation(locations, name)))];
  tx.enqueue(build.deleteFrom('user_locations').where('user_id', '=', user_id));
  tx.enqueue(
    build
      .insertInto('user_locations')
      .values(chosen.map(({ id, companyId }) => ({ user_id, location_id: id, company_id: companyId }))),
  );
}

function endSessions(tx: Transaction, userId: string): void {
  tx.enqueue(build.deleteFrom('sessions').where('user_id', '=', userId));
}

/** Gives the account that has `email` after the work, and tells the open sockets. */
async function writeAccount(
  { database, bus }: Context,
  email: string,
  work: (tx: Transaction) => Promise<void>,
): Promise<Account> {
  try {
    const account = await database.asOwner((tx) => work(tx).then(() => findAccount(tx, email)));
    bus.publish([{ kind: 'access-changed' }]);
    return account;
  } catch (error) {
    if (violatedConstraint(error) !== 'users_auth_subject_key') throw error;
    throw new UsageError(`The user ${email} exists already. Change it with "user update" or "user enable".`);
  }
}

export function addUser(
  context: Context,
  input: Profile & { company?: string; passwordHash: string },
): Promise<Account> {
  const { email, name, role } = input;
  return writeAccount(context, email, async (tx) => {
    const company = await findCompany(tx, input.company);
    const id = randomUUID();
    tx.enqueue(build.insertInto('users').values({ id, company_id: company.id, auth_subject: email, name, role }));
    tx.enqueue(build.insertInto('credentials').values({ user_id: id, password_hash: input.passwordHash }));
    await assignLocations(tx, id, company.name, input.locations);
  });
}

export function listUsers({ database }: Context, { company }: { company?: string }): Promise<Account[]> {
  return database.asOwner(async (tx) =>
    readAccounts(tx, company === undefined ? {} : { companyId: (await findCompany(tx, company)).id }),
  );
}

export function updateUser(context: Context, input: { email: string; changes: Partial<Profile> }): Promise<Account> {
  const { email = input.email, name, role, locations } = input.changes;
  return writeAccount(context, email, async (tx) => {
    const { id, company } = await findAccount(tx, input.email);
    tx.enqueue(build.updateTable('users').set({ auth_subject: email, name, role }).where('id', '=', id));
    if (locations) await assignLocations(tx, id, company, locations);
  });
}

export function setDisabled(context: Context, input: { email: string; disabled: boolean }): Promise<Account> {
  return writeAccount(context, input.email, async (tx) => {
    const { id } = await findAccount(tx, input.email);
    tx.enqueue(build.updateTable('users').set({ disabled: input.disabled }).where('id', '=', id));
    if (input.disabled) endSessions(tx, id);
  });
}

export function setPassword(context: Context, input: { email: string; passwordHash: string }): Promise<Account> {
  return writeAccount(context, input.email, async (tx) => {
    const { id } = await findAccount(tx, input.email);
    tx.enqueue(build.updateTable('credentials').set({ password_hash: input.passwordHash }).where('user_id', '=', id));
    // Someone who needs a new password has usually just used up their attempts.
    tx.enqueue(build.deleteFrom('sign_in_attempts').where('email', '=', input.email));
    endSessions(tx, id);
  });
}
