import { expect, test } from 'vitest';
import { version } from '../package.json';
import { openApiDocument } from './openApi';

// After changing the contract: npx vitest run contract/openApi --update
test('docs/openapi.json is what the contract generates', async () => {
  const document = `${JSON.stringify(openApiDocument(version), null, 2)}\n`;
  await expect(document).toMatchFileSnapshot('../docs/openapi.json');
});
