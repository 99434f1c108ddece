export { Session, type Address } from './Session';
