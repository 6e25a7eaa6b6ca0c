import { Socket } from 'node:net';

import type pg from 'pg';

import { toStatement, type Query } from './query';

/**
 * One transaction on a pipelined connection. Queries go out as they are called, without waiting for earlier
 * answers, so those awaited together (`Promise.all`) cost one round trip.
 */
export class Transaction {
  readonly #client: pg.ClientBase;
  #firstError: unknown;
  #committed: Promise<void> | undefined;
  #ended = false;

  constructor(client: pg.ClientBase) {
    this.#client = client;
    void this.#send({ text: 'begin' });
  }

  rows<Row>(query: Query<Row>): Promise<Row[]> {
    // After the commit, a query would run outside row-level security.
    if (this.#ended) throw new Error('The transaction has ended');
    return this.#send(toStatement(query));
  }

  async first<Row>(query: Query<Row>): Promise<Row | undefined> {
    return (await this.rows(query))[0];
  }

  /** Sends a write whose result nobody needs. If it fails, so does the commit. */
  enqueue(query: Query): void {
    void this.rows(query);
  }

  /** Sends the last query together with the commit. */
  async finish<Row>(query: Query<Row>): Promise<Row[]> {
    const [rows] = await Promise.all([this.rows(query), this.commit()]);
    return rows;
  }

  /** For `Database`, which ends every transaction. */
  commit(): Promise<void> {
    this.#ended = true;
    // PostgreSQL answers the commit of a failed transaction with success, having rolled it back.
    this.#committed ??= this.#send({ text: 'commit' }).then(() => {
      if (this.#firstError) throw this.#firstError;
    });
    return this.#committed;
  }

  /** For `Database`. Waits until the connection is idle, and tells whether it can be used again. */
  async abandon(): Promise<boolean> {
    this.#ended = true;
    return this.#client.query(this.#committed ? 'select' : 'rollback').then(
      () => true,
      () => false,
    );
  }

  /** Statements that are sent in one turn share one socket write. The embedded database has no socket. */
  #gatherWrites(): void {
    const { stream } = (this.#client as pg.Client).connection;
    if (!(stream instanceof Socket) || stream.writableCorked) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }

  #send<Row>(statement: pg.QueryConfig): Promise<Row[]> {
    this.#gatherWrites();
    const rows = this.#client.query(statement).then(
      (result) => result.rows as Row[],
      (error: unknown) => {
        // Later queries only report that the transaction is aborted; the first error is the cause.
        throw (this.#firstError ??= error);
      },
    );
    rows.catch(() => undefined);
    return rows;
  }
}
