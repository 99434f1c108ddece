export { MoneyAttempt, type MoneyAction, type Order } from './MoneyAttempt';
