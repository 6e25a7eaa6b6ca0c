export type Invariant =
  | 'nothing is lost'
  | 'applied once'
  | 'under its own user'
  | 'in order'
  | 'no overwriting'
  | 'no conflict with oneself'
  | 'one holder per dock'
  | 'history explains the state'
  | 'true tap times'
  | 'everything settles'
  | 'phones agree with the server';

export class Violation extends Error {
  constructor(
    readonly invariant: Invariant,
    detail: string,
  ) {
    super(`"${invariant}" is broken: ${detail}`);
  }
}

export function insist(holds: unknown, invariant: Invariant, detail: string): asserts holds {
  if (!holds) throw new Violation(invariant, detail);
}
