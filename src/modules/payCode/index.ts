export { PayCode } from './PayCode';
