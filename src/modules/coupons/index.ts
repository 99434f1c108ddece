export { Coupons, maxQuantity } from './Coupons';
export { describeHeld, describeOffer } from './describeCoupons';
