import { buildPages, buildServer } from './lib/build.js';

await buildServer();
await buildPages();
