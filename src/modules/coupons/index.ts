export { Coupons, endsSoon, maxQuantity } from './Coupons';
