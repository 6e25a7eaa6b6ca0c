import type { Invariant } from './violation';

export interface Edit {
  file: string;
  /** Must match exactly once. */
  find: RegExp;
  replace: string;
}

interface Mutant {
  edits: readonly Edit[];
  /** What the simulation may report first. */
  breaks: readonly Invariant[];
}

/** Safeguards taken out of the real source as it is loaded, to show that the simulation notices. */
export const MUTANTS = {
  'no-idempotency-check': {
    edits: [
      { file: 'server/src/schedules/guarded-write.ts', find: /const known = /, replace: 'const known = false && ' },
      // Otherwise the table's own key would refuse the repeat.
      {
        file: 'server/src/schedules/verdicts.ts',
        find: /(insert into verdicts[^`]*)`/,
        replace: '$1 on conflict do nothing`',
      },
    ],
    breaks: ['applied once'],
  },
  'no-staleness-check': {
    edits: [{ file: 'domain/src/rules/versions.ts', find: /(function isStale\(.*\{)/, replace: '$1 return false;' }],
    breaks: ['no overwriting', 'no conflict with oneself'],
  },
  'no-save-before-show': {
    edits: [
      {
        file: 'mobile/src/lib/outbox/outbox.ts',
        find: /await shelf\.add\(item\);/,
        replace: 'shelf.add(item).catch(() => undefined);',
      },
    ],
    breaks: ['nothing is lost'],
  },
} as const satisfies Record<string, Mutant>;

export type MutantName = keyof typeof MUTANTS;
