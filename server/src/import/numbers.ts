import type { Notation } from './convention';

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** Groups of three, or the Indian 12,34,567. No grouped number starts with 0, so 0.125 is not ambiguous. */
function numberPattern(groupMark: string, decimalMark: string): RegExp {
  const group = `[${groupMark} '’]`;
  const whole = `\\d*|[1-9]\\d{0,2}(?:${group}\\d{3})+|[1-9]\\d?(?:${group}\\d{2})+${group}\\d{3}`;
  return new RegExp(`^(?=.*\\d)([+-]?(?:${whole}))(?:[${decimalMark}](\\d*))?$`);
}

const PATTERNS: Record<DecimalMark, RegExp> = { point: numberPattern(',', '.'), comma: numberPattern('.', ',') };

/** What a spreadsheet's cell format adds. Other units, such as t or lb, would change the value, so they are refused. */
const UNIT = /^(?:[A-Z]{0,2}\p{Sc}|USD|EUR|BRL|GBP) ?| ?(?:\p{Sc}|USD|EUR|BRL|GBP|kg)$/giu;

export const NUMBERS: Notation<DecimalMark, number> = {
  columns: ['weight_kg', 'invoice_total'],
  flag: '--decimal',
  mayMix: true,
  readings(text) {
    const bare = text.replace(/\s/g, ' ').replace(UNIT, '');
    return new Map(
      DECIMAL_MARKS.flatMap((mark) => {
        const [, whole, fraction = ''] = PATTERNS[mark].exec(bare) ?? [];
        return whole === undefined ? [] : [[mark, Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}0`)]];
      }),
    );
  },
  explain: (text) =>
    /\dE[+-]?\d/i.test(text)
      ? 'is in scientific notation, which may have lost digits. Format the column as a plain number.'
      : 'is not a number',
};
