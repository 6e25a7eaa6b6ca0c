import { build } from '../db/query';
import type { Transaction } from '../db/transaction';
import { UsageError } from '../refusal';

export interface Company {
  id: string;
  name: string;
}

export interface NamedLocation {
  id: string;
  name: string;
  timezone: string;
  companyId: string;
  company: string;
}

/** Compared here because what the database's lower() does to accents depends on how it was set up. */
export function isSameName(one: string, other: string): boolean {
  const fold = (name: string): string => name.trim().replace(/\s+/g, ' ').normalize().toLowerCase();
  return fold(one) === fold(other);
}

function listNames(items: { name: string }[]): string {
  return items.map(({ name }) => `"${name}"`).join(', ');
}

export function readCompanies(tx: Transaction): Promise<Company[]> {
  return tx.rows(build.selectFrom('companies').select(['id', 'name']).orderBy('name'));
}

/** The name may be left out while there is only one company. */
export async function findCompany(tx: Transaction, name: string | undefined): Promise<Company> {
  const all = await readCompanies(tx);
  if (all.length === 0) throw new UsageError('There is no company yet. Add one with "company add".');
  const [company, another] = all.filter((candidate) => name === undefined || isSameName(candidate.name, name));
  if (company && !another) return company;
  const cause = company ? 'Choose a company with --company.' : `There is no company "${name}".`;
  throw new UsageError(`${cause} The companies are ${listNames(all)}.`);
}

/** Of one company if it is named, or else of all. */
export async function readLocations(tx: Transaction, company: string | undefined): Promise<NamedLocation[]> {
  const all = build
    .selectFrom('locations as l')
    .innerJoin('companies as c', 'c.id', 'l.company_id')
    .select(['l.id', 'l.name', 'l.timezone', 'c.id as companyId', 'c.name as company'])
    .orderBy('c.name')
    .orderBy('l.name');
  return tx.rows(company === undefined ? all : all.where('c.id', '=', (await findCompany(tx, company)).id));
}

export function pickLocation(locations: NamedLocation[], name: string): NamedLocation {
  const [location, another] = locations.filter((candidate) => isSameName(candidate.name, name));
  if (another) throw new UsageError(`Several companies have a location "${name}". Choose one with --company.`);
  if (location) return location;
  const help = locations.length > 0 ? `The locations are ${listNames(locations)}.` : 'Add it with "location add".';
  throw new UsageError(`There is no location "${name}". ${help}`);
}
