import type { CouponOffer, HeldCoupon } from '#contract/entities';
import { formatDate, formatShortDateTime } from '../../utils/dates';
import { formatYen, groupThousands } from '../../utils/yen';
import type { Texts } from '../texts';

const endsSoonDays = 14;

/** A ticket's lines, and all of them as a screen reader says them. A null line is not shown. */
type Words<Always extends string, Sometimes extends string> = Record<Always | 'spoken', string> &
  Record<Sometimes, string | null>;

const spoken = (...lines: (string | null)[]): string => lines.filter(Boolean).join(', ');

export function describeOffer(
  offer: CouponOffer,
  { coupons, language }: Texts,
): Words<'deal' | 'status' | 'period', 'bonus' | 'stock'> {
  const { faceValue, price, status } = offer;
  const lines = {
    deal: coupons.deal(price, faceValue),
    bonus: faceValue > price ? coupons.bonus(faceValue - price) : null,
    status: coupons.statuses[status],
    stock: status === 'ended' ? null : coupons.stock(groupThousands(offer.stockRemaining)),
    period: coupons.period(
      formatShortDateTime(offer.saleStart, language),
      formatShortDateTime(offer.saleEnd, language),
    ),
  };
  return { ...lines, spoken: spoken(offer.title, offer.issuer, ...Object.values(lines)) };
}

export function describeHeld(
  coupon: HeldCoupon,
  { coupons, language }: Texts,
): Words<'lastDay' | 'stores', 'warning'> {
  const lines = {
    warning: coupon.daysLeft < endsSoonDays ? coupons.endsIn(coupon.daysLeft) : null,
    lastDay: coupons.usableThrough(formatDate(coupon.useEnd, language)),
    stores: coupons.detail.stores,
  };
  const value = formatYen(coupon.remainingValue);
  return { ...lines, spoken: spoken(coupon.title, value, ...Object.values(lines)) };
}
