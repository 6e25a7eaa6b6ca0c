import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import type { Phone } from './phone';

export const LOOKS = (['light', 'dark'] as const).flatMap((colorScheme) =>
  [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
  ].map((viewport) => ({ name: `${colorScheme}-${viewport.width}`, use: { colorScheme, viewport } })),
);

/** Repeats tests in each look. */
export function inLooks(looks: typeof LOOKS, declareTests: () => void): void {
  for (const { name, use } of looks) {
    test.describe(name, () => {
      test.use(use);
      declareTests();
    });
  }
}

/** For tests whose states share their parts: they take the looks in turns, unless pictures are wanted. */
export function lookByTurn(turn: number): typeof LOOKS {
  return LOOKS.filter((_, index) => process.env.DOCK_SHOTS || index === turn % LOOKS.length);
}

function currentLook(page: Page): Promise<string> {
  return page.evaluate("`${matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light'}-${innerWidth}`");
}

function sidewaysOverflow(page: Page): Promise<number> {
  return page.evaluate('document.documentElement.scrollWidth - window.innerWidth');
}

/** Checks what is on screen against WCAG A and AA. With DOCK_SHOTS set to a folder, also saves a picture there. */
export async function audit(phone: Phone, name: string): Promise<void> {
  const { page } = phone;
  await phone.settle();
  if (process.env.DOCK_SHOTS) {
    await page.screenshot({ path: join(process.env.DOCK_SHOTS, `${name}.${await currentLook(page)}.png`) });
  }
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  expect.soft(faults, name).toEqual([]);
  expect.soft(await sidewaysOverflow(page), `${name} overflows sideways`).toBe(0);
}
