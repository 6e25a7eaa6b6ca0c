import { t } from './text';

const locale = t('formats.locale');
const amounts = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
const shares = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 });
const wholes = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });

/** Without a symbol, since an invoice carries no currency. */
export function formatAmount(amount: number): string {
  return amounts.format(amount);
}

export function formatShare(share: number): string {
  return shares.format(share);
}

export function formatMinutes(minutes: number): string {
  return t('common.minutes', { minutes: wholes.format(minutes) });
}
