import { z } from 'zod';

import { DEFAULT_PAGE_SIZE, LIMITS } from '../limits';
import { ORDER_STATUSES, STATUSES } from '../model/vocabulary';
import { countDays, type Day } from '../time';
import { dayField, idField, oneOf, optionalText } from './fields';

export const idParamsSchema = z.object({ id: idField });

/** Leaving `locationId` out means all of the user's locations. */
export const locationQuerySchema = z.object({ locationId: idField.optional() });

/** Leaving `date` out means today, in each location's own timezone. */
export const panelQuerySchema = locationQuerySchema.extend({ date: dayField.optional() });

export const pageQuerySchema = z.object({
  cursor: optionalText(400).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
});

interface DayRange {
  from?: Day;
  to?: Day;
}

const rangeFields = { from: dayField.optional(), to: dayField.optional() };

const rangeInOrder = z.refine<DayRange>(({ from, to }) => !from || !to || from <= to, {
  path: ['to'],
  error: 'The range must not end before it starts',
});

const rangeWithinLimit = z.refine<DayRange>(({ from, to }) => !from || !to || countDays(from, to) <= LIMITS.rangeDays, {
  path: ['to'],
  error: `A range covers at most ${LIMITS.rangeDays} days`,
});

export const dayRangeSchema = z.object(rangeFields).check(rangeInOrder, rangeWithinLimit);

export const SEARCH_TYPES = ['schedules', 'orders', 'invoices'] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];

/** Invoices have no status of their own, so they are filtered by their schedule's. */
export const SEARCH_STATUSES: Record<SearchType, readonly string[]> = {
  schedules: STATUSES,
  orders: ORDER_STATUSES,
  invoices: STATUSES,
};

export const searchQuerySchema = z
  .object({
    type: oneOf(SEARCH_TYPES).default('schedules'),
    ...locationQuerySchema.shape,
    ...rangeFields,
    status: oneOf([...STATUSES, 'open', 'partial']).optional(),
    q: optionalText(LIMITS.searchLength).optional(),
    ...pageQuerySchema.shape,
  })
  .check(rangeInOrder, rangeWithinLimit)
  .refine(({ type, status }) => status === undefined || SEARCH_STATUSES[type].includes(status), {
    path: ['status'],
    error: 'Is not a status of this type of record',
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const indicatorsQuerySchema = locationQuerySchema.extend(rangeFields).check(rangeInOrder, rangeWithinLimit);
export type IndicatorsQuery = z.infer<typeof indicatorsQuerySchema>;
