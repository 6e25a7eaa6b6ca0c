import { createHash } from 'node:crypto';

import type { BayKind, Role } from '@dock-scheduling/domain';

import { build } from '../db/query';
import type { Transaction } from '../db/transaction';

/** A made-up company, for the demo and the stand-in. */
export interface SampleCompany {
  name: string;
  locations: readonly { name: string; timezone: string }[];
  users: readonly { email: string; name: string; role: Role; locations: readonly string[] }[];
}

const SAMPLE_BAYS: Record<BayKind, string[]> = {
  dock: ['Dock 1', 'Dock 2', 'Dock 3', 'Dock 4'],
  parking: ['P1', 'P2'],
};

/** The id of a sample company or location by its name, of a user by e-mail, or of a bay by location and code. */
export function sampleId(...names: string[]): string {
  const hex = createHash('sha256').update(names.join('/')).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

export function insertSampleBays(tx: Transaction, company: SampleCompany): void {
  const bays = company.locations.flatMap(({ name }) =>
    Object.entries(SAMPLE_BAYS).flatMap(([kind, codes]) =>
      codes.map((code) => ({ id: sampleId(name, code), location_id: sampleId(name), code, kind: kind as BayKind })),
    ),
  );
  tx.enqueue(build.insertInto('bays').values(bays));
}

export function insertSampleCompany(tx: Transaction, company: SampleCompany, passwordHash: string): void {
  const company_id = sampleId(company.name);
  tx.enqueue(build.insertInto('companies').values({ id: company_id, name: company.name }));
  tx.enqueue(
    build
      .insertInto('locations')
      .values(company.locations.map(({ name, timezone }) => ({ id: sampleId(name), company_id, name, timezone }))),
  );
  for (const { email, name, role, locations } of company.users) {
    const user_id = sampleId(email);
    tx.enqueue(build.insertInto('users').values({ id: user_id, company_id, auth_subject: email, name, role }));
    tx.enqueue(build.insertInto('credentials').values({ user_id, password_hash: passwordHash }));
    tx.enqueue(
      build
        .insertInto('user_locations')
        .values(locations.map((location) => ({ user_id, company_id, location_id: sampleId(location) }))),
    );
  }
  insertSampleBays(tx, company);
}
