import type { CouponOffer, HeldCoupon, Store } from '#contract/entities';
import { catalogRoutes } from '#contract/routes/catalog';
import type { Context } from '../../context';
import { readPage } from '../../db/paging';
import type { Router } from '../../http/router';

export function addCatalogRoutes(router: Router, { db }: Context): void {
  router.on(catalogRoutes.stores, ({ caller, query }) =>
    readPage(query.limit, async (count) => ({
      items: await db.list<Store>(
        'search_stores',
        caller.memberId,
        query.q,
        query.category,
        query.area,
        query.offerId,
        query.takesMyCoupons === 'true',
        query.cursor,
        count,
      ),
    })),
  );

  router.on(catalogRoutes.storeFilters, () => db.call('store_filters'));

  router.on(catalogRoutes.couponOffers, ({ caller, query: { brief, cursor, limit } }) =>
    readPage(limit, (count) =>
      db.call<{ items: CouponOffer[]; serverTime: string }>(
        'offers_page',
        caller.memberId,
        brief === 'true',
        cursor,
        count,
      ),
    ),
  );

  router.on(catalogRoutes.heldCoupons, ({ caller, query: { cursor, limit } }) =>
    readPage(limit, async (count) => ({
      items: await db.list<HeldCoupon>('held_coupons_page', caller.memberId, cursor, count),
    })),
  );
}
