import path from 'node:path';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { SignIn } from '#contract/routes/account';

let script: string | undefined;

/** The app's own code for saving a sign-in, so that tests know nothing of how it is stored. */
function savingScript(): string {
  script ??= buildSync({
    entryPoints: [path.join(import.meta.dirname, '../../../src/services/savedSignIn.ts')],
    bundle: true,
    write: false,
    globalName: 'savedSignIn',
    resolveExtensions: ['.web.ts', '.ts', '.web.js', '.js'],
  }).outputFiles[0]!.text;
  return script;
}

/** Opens the app in this page, signed in if a member is given. */
export async function openAppIn(page: Page, serverUrl: string, member?: SignIn): Promise<void> {
  if (member) {
    await page.goto(`${serverUrl}/health`);
    await page.evaluate(`${savingScript()}; savedSignIn.saveSignIn(${JSON.stringify(member)})`);
  }
  await page.goto(`${serverUrl}/app`);
}
