import { autorun } from 'mobx';
import type { CouponOffer, HeldCoupon } from '#contract/entities';
import { limits } from '#contract/limits';
import { catalogRoutes } from '#contract/routes/catalog';
import type { ServerClock } from '../../services/clock';
import type { Call } from '../../services/http';
import { msBetween } from '../../utils/dates';
import { PagedList } from '../loading';

const stockRefreshMs = 30_000;
/** Asks just after a sale opens or ends, so that the server's answer has changed. */
const boundaryMarginMs = 200;
const retryMs = 1_000;

export class Coupons {
  readonly offers: PagedList<CouponOffer>;
  readonly held: PagedList<HeldCoupon>;

  constructor(
    call: Call,
    private readonly clock: ServerClock,
  ) {
    const limit = limits.maxPageSize;
    this.offers = new PagedList((cursor) =>
      call(catalogRoutes.couponOffers, { query: { cursor, limit, brief: 'true' } }),
    );
    this.held = new PagedList(async (cursor) => {
      const reply = await call(catalogRoutes.heldCoupons, { query: { cursor, limit } });
      // Those that are used up go last; the rest keep the order in which they will be spent.
      if (reply.kind === 'ok')
        reply.answer.items.sort(
          (a, b) => Math.sign(b.remainingValue) - Math.sign(a.remainingValue),
        );
      return reply;
    });
  }

  get heldValue(): number {
    return this.held.items.reduce((sum, { remainingValue }) => sum + remainingValue, 0);
  }

  /** Keeps badges and stock true until stopped. The status itself is always the server's word. */
  watchOffers(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Runs again whenever the offers have been read, or could not be.
    const stop = autorun(() => {
      clearTimeout(timer);
      timer = setTimeout(() => void this.offers.refresh(), this.msUntilNextRead());
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }

  private msUntilNextRead(): number {
    const { failures } = this.offers;
    // Random, because every waiting phone asks in the second that a sale opens.
    const retries = failures > 0 ? [retryMs * (1 + Math.random() * failures)] : [];
    const waits = this.offers.items
      .flatMap(({ saleStart, saleEnd }) => [saleStart, saleEnd])
      .map((boundary) => msBetween(this.clock.nowMs(), boundary) + boundaryMarginMs);
    return Math.min(stockRefreshMs, ...retries, ...waits.filter((ms) => ms > 0));
  }
}

export function maxQuantity({ limitRemaining, stockRemaining }: CouponOffer): number {
  return Math.min(limitRemaining, stockRemaining, limits.maxCouponQuantity);
}
