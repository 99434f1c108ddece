export { describeOutcome } from './describeOutcome';
export { describeTransaction } from './describeTransaction';
export { History, historyFilters } from './History';
