// Runs a TypeScript program that starts its own PostgreSQL and servers: the benchmark or the soak.
import { buildPages, buildServer } from './lib/build.js';
import { installPackages } from './lib/install.js';
import { requirePrograms } from './lib/programs.js';
import { run } from './lib/run.js';

await installPackages();
requirePrograms('postgres');
await buildServer();
await buildPages();
run(process.execPath, ['--import=tsx', ...process.argv.slice(2)], { stdio: 'inherit' });
