import type { Column } from './columns';
import { BadValue, ImportRefused, quote } from './problems';
import type { Row } from './table';

/** A kind of value that people write in several ways, so that `03/04/2027` or `1.234` alone is ambiguous. */
export interface Notation<Convention extends string, Value extends string | number> {
  columns: readonly Column[];
  flag: string;
  /** What the text means under each convention that it fits. */
  readings: (text: string) => Map<Convention, Value>;
  /** Why the text fits none. */
  explain: (text: string) => string;
  /** Whether a file may hold values that are each clear, but follow different conventions. */
  mayMix: boolean;
}

/** Gives the function that reads such values, by the convention that is given or that the file as a whole shows. */
export function settleConvention<Convention extends string, Value extends string | number>(
  { columns, flag, readings, explain, mayMix }: Notation<Convention, Value>,
  rows: Row[],
  given: Convention | undefined,
): (text: string) => Value {
  const cells = rows.flatMap(({ line, cells: texts }) =>
    columns.map((column) => ({ line, column, text: texts[column], fits: readings(texts[column]) })),
  );
  const readable = cells.filter(({ fits }) => fits.size > 0);
  let possible = given ? [given] : [...new Set(readable.flatMap(({ fits }) => [...fits.keys()]))];
  let witness = readable[0];
  for (const cell of given ? [] : readable) {
    const left = possible.filter((convention) => cell.fits.has(convention));
    if (left.length === 0 && !mayMix) {
      const message = `${quote(cell.text)} is in a different order from ${quote(witness!.text)} on line ${witness!.line}. Write them all alike.`;
      throw new ImportRefused([{ line: cell.line, column: cell.column, message }]);
    }
    if (left.length < possible.length) witness = cell;
    possible = left;
  }

  const choices = (fits: Map<Convention, Value>): [Convention, Value][] =>
    [...fits].filter(([convention]) => possible.length === 0 || possible.includes(convention));

  const unclear = readable.find(({ fits }) => new Set(choices(fits).map(([, value]) => value)).size > 1);
  if (unclear) {
    const meanings = choices(unclear.fits).map(([convention, value]) => `${flag} ${convention} for ${value}`);
    const message = `${quote(unclear.text)} is ambiguous, and the rest of the file does not settle it. Give ${meanings.join(' or ')}.`;
    throw new ImportRefused([{ line: unclear.line, column: unclear.column, message }]);
  }

  const known = new Map(readable.map(({ text, fits }) => [text, fits]));
  return (text) => {
    const fits = known.get(text);
    if (!fits) throw new BadValue(`${quote(text)} ${explain(text)}`);
    const [choice] = choices(fits);
    if (!choice) throw new BadValue(`${quote(text)} does not fit ${flag} ${given}`);
    return choice[1];
  };
}
