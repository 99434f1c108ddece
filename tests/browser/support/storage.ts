import type { Page } from '@playwright/test';

/** Everything that the page keeps, as text. The keychain's bytes are sealed, and come out as {}. */
export async function plainStorage(page: Page): Promise<string> {
  return JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
}
