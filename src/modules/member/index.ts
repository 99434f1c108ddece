export { Account, type BankLink } from './Account';
export { Member, type Obstacle } from './Member';
