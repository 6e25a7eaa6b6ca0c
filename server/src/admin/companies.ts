import { randomUUID } from 'node:crypto';

import { build } from '../db/query';
import { readSetting } from '../db/settings';
import { resync } from '../live/bus';
import { UsageError } from '../refusal';
import type { Context } from './context';
import { findCompany, isSameName, pickLocation, readCompanies, readLocations } from './names';
import type { Company, NamedLocation } from './names';

export interface LocationChoice {
  company?: string;
  location: string;
}

function refuseTakenName(kind: string, taken: { name: string }[], name: string): void {
  const holder = taken.find((item) => isSameName(item.name, name));
  if (holder) throw new UsageError(`The ${kind} "${holder.name}" exists already.`);
}

export function isDemo({ database }: Context): Promise<boolean> {
  return database.asOwner(async (tx) => (await readSetting(tx, 'demo_password')) !== undefined);
}

export function addCompany({ database }: Context, { name }: { name: string }): Promise<Company> {
  return database.asOwner(async (tx) => {
    refuseTakenName('company', await readCompanies(tx), name);
    const company = { id: randomUUID(), name };
    tx.enqueue(build.insertInto('companies').values(company));
    return company;
  });
}

export function listCompanies({ database }: Context): Promise<Company[]> {
  return database.asOwner(readCompanies);
}

export function addLocation(
  { database }: Context,
  { company: companyName, name, timezone }: { company?: string; name: string; timezone: string },
): Promise<NamedLocation> {
  return database.asOwner(async (tx) => {
    const company = await findCompany(tx, companyName);
    refuseTakenName('location', await readLocations(tx, company.name), name);
    const id = randomUUID();
    tx.enqueue(build.insertInto('locations').values({ id, company_id: company.id, name, timezone }));
    return { id, name, timezone, companyId: company.id, company: company.name };
  });
}

export function listLocations({ database }: Context, { company }: { company?: string }): Promise<NamedLocation[]> {
  return database.asOwner((tx) => readLocations(tx, company));
}

export async function findLocation(context: Context, choice: LocationChoice): Promise<NamedLocation> {
  return pickLocation(await listLocations(context, choice), choice.location);
}

export async function updateLocation(
  { database, bus }: Context,
  input: LocationChoice & { name?: string; timezone?: string },
): Promise<NamedLocation> {
  const updated = await database.asOwner(async (tx) => {
    const locations = await readLocations(tx, input.company);
    const location = pickLocation(locations, input.location);
    const { name = location.name, timezone = location.timezone } = input;
    const siblings = locations.filter((other) => other !== location && other.companyId === location.companyId);
    refuseTakenName('location', siblings, name);
    tx.enqueue(build.updateTable('locations').set({ name, timezone }).where('id', '=', location.id));
    return { ...location, name, timezone };
  });
  bus.publish([resync(updated.id)]);
  return updated;
}
