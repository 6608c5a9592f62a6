import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe finds wrong, in words. Only colours differ between the themes, so the second needs no other rule. */
export async function axeFaults(page: Page, rules: 'all' | 'colours' = 'all'): Promise<string[]> {
  const hasMap = (await page.locator('iframe:visible').count()) > 0;
  // The legacy mode is quicker, as it opens no page of its own, but it cannot see into the map's frame.
  const axe = new AxeBuilder({ page })
    .setLegacyMode(!hasMap)
    .options({ resultTypes: ['violations'], iframes: hasMap });
  const { violations } = await (rules === 'colours' ? axe.withRules('color-contrast') : axe).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
