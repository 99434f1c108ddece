export { PagedList } from './PagedList';
export { Remote } from './Remote';
