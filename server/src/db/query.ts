import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type Compilable,
  type Insertable,
  type RawBuilder,
} from 'kysely';

import type { Tables } from './tables';

/** Builds queries without running them. `Transaction` sends them, because Kysely neither prepares nor pipelines. */
export const build = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

export interface Statement<Row> {
  /** Set on a prepared statement. */
  name?: string;
  text: string;
  values: unknown[];
  /** Only carries the row type. */
  row?: Row;
}

export type Query<Row = unknown> = Compilable<Row> | RawBuilder<Row> | Statement<Row>;

export function toStatement<Row>(query: Query<Row>): Statement<Row> {
  if ('text' in query) return query;
  const compiled = (query as RawBuilder<Row>).compile(build);
  return { text: compiled.sql, values: [...compiled.parameters] };
}

let preparedCount = 0;

/** A statement on a hot path, which each connection parses and plans once. Call it at the top of a module. */
export function prepare<Values extends unknown[], Row = unknown>(text: string): (...values: Values) => Statement<Row> {
  const name = `statement_${++preparedCount}`;
  return (...values) => ({ name, text, values });
}

/** Inserts any number of rows, all with the same columns, through one parameter. `suffix` is fixed SQL. */
export function insertMany<Table extends keyof Tables, Row = unknown>(
  table: Table,
  rows: readonly [Insertable<Tables[Table]>, ...Insertable<Tables[Table]>[]],
  suffix: RawBuilder<unknown> = sql``,
): Query<Row> {
  const columns = sql.join(Object.keys(rows[0]).map((column) => sql.id(column)));
  return sql<Row>`
    insert into ${sql.id(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)}) ${suffix}`;
}

export function hasAny<T>(items: readonly T[]): items is [T, ...T[]] {
  return items.length > 0;
}
