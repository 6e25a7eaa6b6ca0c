import { build } from './query';
import type { Transaction } from './transaction';

type SettingName = 'signing_secret' | 'demo_password' | 'demo_refreshed_at';

export async function readSetting(tx: Transaction, name: SettingName): Promise<string | undefined> {
  return (await tx.first(build.selectFrom('settings').select('value').where('name', '=', name)))?.value;
}

export function writeSetting(tx: Transaction, name: SettingName, value: string): void {
  tx.enqueue(
    build
      .insertInto('settings')
      .values({ name, value })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ value })),
  );
}

/** Gives the stored value, storing `candidate` if there is none. Instances that start together agree on one. */
export async function settleSetting(tx: Transaction, name: SettingName, candidate: string): Promise<string> {
  tx.enqueue(
    build
      .insertInto('settings')
      .values({ name, value: candidate })
      .onConflict((conflict) => conflict.doNothing()),
  );
  return (await readSetting(tx, name)) ?? candidate;
}
