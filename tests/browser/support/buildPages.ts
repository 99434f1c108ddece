export { buildPages as default } from '../../../scripts/lib/build.js';
