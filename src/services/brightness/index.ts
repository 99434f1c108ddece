export { brightness } from './brightness';
