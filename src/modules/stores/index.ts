export { StoreSearch } from './StoreSearch';
