import { emailField, LIMITS, requiredText } from '@dock-scheduling/domain';
import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

function checkedBy(schema: z.ZodType<string>): (text: string) => string {
  return (text) => {
    const { data, error } = schema.safeParse(text);
    if (error) throw new InvalidArgumentError(`${error.issues[0]?.message}.`);
    return data;
  };
}

export const parseName = checkedBy(requiredText(LIMITS.nameLength).regex(/^\P{Cc}*$/u, 'Must be one line of text'));

export const parseEmail = checkedBy(emailField.regex(/^[^\s@]+@[^\s@]+$/, 'Must be an e-mail address'));

export function parseTimezone(typed: string): string {
  const text = typed.trim();
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: text }).resolvedOptions();
    // Abbreviations are accepted by Intl but mislead: EST has no summer time, and BST is Bangladesh.
    if (timeZone === 'UTC') return timeZone;
    if (text.includes('/')) return timeZone.toLowerCase() === text.toLowerCase() ? timeZone : text;
  } catch {
    // Unknown to Intl, which gets the same advice.
  }
  throw new InvalidArgumentError('Give an IANA timezone, such as America/Sao_Paulo or Europe/Lisbon.');
}

export function parseEncoding(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('Give an encoding such as utf-8, windows-1252 or utf-16le.');
  }
}

export function collect(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}
