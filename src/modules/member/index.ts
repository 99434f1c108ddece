export { Account } from './Account';
export { Member } from './Member';
