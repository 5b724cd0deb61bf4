import type { Page } from '@playwright/test';

/**
 * The row of a state on a traveler's or a client's Dashboard. Its accessible name reads
 * "New York, 5 of 183 days, Safe, 178 days to threshold".
 */
export function getStateRow(page: Page, stateName: string) {
  return page.getByRole('button', { name: new RegExp(`^${stateName}, \\d+ of \\d+ days?,`) });
}

export function getThresholdCard(page: Page) {
  return page.getByRole('button', {
    name: /^(closest to threshold|threshold reached|home state),/,
  });
}
