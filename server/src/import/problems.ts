import { UsageError } from '../refusal';

const MAX_LISTED = 50;
const MAX_QUOTED_LENGTH = 60;

export interface Problem {
  line: number;
  column?: string;
  message: string;
}

/** What is wrong with one cell. Whoever reads the row adds where it is. */
export class BadValue extends Error {}

/** A cell as it can safely be shown in a terminal. */
export function quote(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

export class ImportRefused extends UsageError {
  constructor(readonly problems: Problem[]) {
    const lines = problems
      .toSorted((one, other) => one.line - other.line)
      .slice(0, MAX_LISTED)
      .map(({ line, column, message }) => `  line ${line}${column ? `, column ${column}` : ''}: ${message}`);
    if (problems.length > MAX_LISTED) lines.push(`  and ${problems.length - MAX_LISTED} more`);
    super(['Nothing was imported.', ...lines].join('\n'));
  }
}

export function refuseIfAny(problems: Problem[]): void {
  if (problems.length > 0) throw new ImportRefused(problems);
}
