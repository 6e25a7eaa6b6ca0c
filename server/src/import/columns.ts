import { distance } from 'fastest-levenshtein';

import { quote, refuseIfAny, type Problem } from './problems';

export const REQUIRED_COLUMNS = [
  'ticket',
  'supplier',
  'supplier_tax_id',
  'slot_start',
  'slot_end',
  'driver',
  'plate',
  'vehicle_type',
  'cargo_type',
  'weight_kg',
] as const;

export const INVOICE_COLUMNS = [
  'invoice',
  'invoice_series',
  'invoice_date',
  'invoice_total',
  'invoice_access_key',
] as const;

export const COLUMNS = [...REQUIRED_COLUMNS, 'order', ...INVOICE_COLUMNS] as const;
export type Column = (typeof COLUMNS)[number];

/** The API's names for the same fields, and the likeliest other spellings. */
const OTHER_NAMES: Partial<Record<Column, string[]>> = {
  ticket: ['ticket code'],
  supplier: ['supplier name'],
  supplier_tax_id: ['tax id'],
  driver: ['driver name'],
  plate: ['licence plate', 'license plate'],
  order: ['orders', 'order number', 'order no', 'purchase order', 'po', 'po number'],
  invoice: ['invoices', 'invoice number', 'invoice no'],
  invoice_series: ['series'],
  invoice_date: ['issue date', 'invoice issue date'],
  invoice_total: ['total amount', 'invoice amount'],
  invoice_access_key: ['access key', 'invoice key'],
};

function lettersOf(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const BY_LETTERS = new Map(
  COLUMNS.flatMap((column) => [column, ...(OTHER_NAMES[column] ?? [])].map((name) => [lettersOf(name), column])),
);

/** So `Slot Start`, `slotStart` and `Weight (kg)` all name their columns. */
export function columnNamed(heading: string): Column | undefined {
  return BY_LETTERS.get(lettersOf(heading));
}

/** Gives the column at each position. One that is not ours is left out, unless it looks like a slip for one of ours. */
export function readHeader(headings: string[], line: number): (Column | undefined)[] {
  const columns = headings.map(columnNamed);
  const missing = COLUMNS.filter((column) => !columns.includes(column));
  const problems: Problem[] = [];
  const slipped = new Set<Column>();
  headings.forEach((heading, index) => {
    const column = columns[index];
    if (column) {
      if (columns.indexOf(column) < index) problems.push({ line, column, message: 'Appears twice in the header' });
      return;
    }
    const meant = missing.find((candidate) => distance(lettersOf(heading), lettersOf(candidate)) <= 2);
    if (!meant) return;
    slipped.add(meant);
    problems.push({
      line,
      column: meant,
      message: `The header has ${quote(heading)}. Rename that to ${meant}, or remove it.`,
    });
  });
  for (const column of REQUIRED_COLUMNS) {
    if (missing.includes(column) && !slipped.has(column))
      problems.push({ line, column, message: 'Missing from the header' });
  }
  refuseIfAny(problems);
  return columns;
}
