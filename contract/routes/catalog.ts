import { z } from 'zod';
import { couponOffer, heldCoupon, store } from '../entities';
import * as field from '../fields';
import { flag, page, pageQuery, type Route } from './route';

export const catalogRoutes = {
  stores: {
    method: 'GET',
    path: '/stores',
    access: 'member',
    summary: 'Search the stores that accept the app, by name or reading',
    query: pageQuery.extend({
      q: field.text(100).optional(),
      category: field.text(100).optional(),
      area: field.text(100).optional(),
      offerId: field.id.optional().describe("Only the stores that take this offer's coupons"),
      takesMyCoupons: flag,
    }),
    answer: page(store),
  },
  storeFilters: {
    method: 'GET',
    path: '/stores/filters',
    access: 'member',
    summary: 'The categories and areas that have stores',
    answer: z.object({ categories: z.array(z.string()), areas: z.array(z.string()) }),
  },
  couponOffers: {
    method: 'GET',
    path: '/coupon-offers',
    access: 'member',
    summary: 'Coupon offers, the latest sale first',
    query: pageQuery.extend({ brief: flag }),
    answer: page(couponOffer).extend({ serverTime: field.instant }),
  },
  heldCoupons: {
    method: 'GET',
    path: '/coupons/held',
    access: 'member',
    summary: "The member's coupons that have not expired, the earliest expiry first",
    query: pageQuery,
    answer: page(heldCoupon),
  },
} as const satisfies Record<string, Route>;
