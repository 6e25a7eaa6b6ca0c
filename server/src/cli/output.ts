export function plural(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Notices and progress go to stderr, so that stdout can be piped. */
export function tell(notice: string): void {
  console.error(notice);
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

export function printList<T>(
  items: T[],
  asJson: boolean | undefined,
  columns: Record<string, (item: T) => string>,
): void {
  if (asJson) return printJson({ items });
  const lines = [Object.keys(columns), ...items.map((item) => Object.values(columns).map((cell) => cell(item)))];
  const widths = lines[0]!.map((_, index) => Math.max(...lines.map((cells) => cells[index]!.length)));
  for (const cells of lines)
    console.log(
      cells
        .map((cell, index) => cell.padEnd(widths[index]!))
        .join('  ')
        .trimEnd(),
    );
}
