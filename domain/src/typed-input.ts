export function normalizePlate(typed: string): string {
  return typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function normalizeEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

/** Strips what a scanner adds around a code: control characters and a symbology prefix such as `]C1`. */
export function cleanScannedCode(scanned: string): string {
  return scanned
    .replace(/\p{Cc}/gu, '')
    .trim()
    .replace(/^\][A-Za-z][0-9A-Za-z]/, '')
    .trim();
}

/** The form in which codes and numbers are compared, so that they match in any letter case. */
export function matchKey(code: string): string {
  return code.trim().toUpperCase();
}

/** People write one tax id with and without its dots, slashes, hyphens and spaces. */
export function taxIdKey(taxId: string): string {
  return matchKey(taxId).replace(/[\s./-]/g, '');
}
