import debounce from 'lodash/debounce';
import { makeAutoObservable } from 'mobx';
import type { Store } from '#contract/entities';
import { catalogRoutes } from '#contract/routes/catalog';
import type { Call } from '../../services/http';
import { PagedList, Remote } from '../loading';

interface Filters {
  category?: string;
  area?: string;
  takesMyCoupons?: boolean;
}

const typingPauseMs = 250;
const maxQueryLength = 100;

export class StoreSearch {
  text = '';
  filters: Filters = {};
  readonly list: PagedList<Store>;
  readonly choices: Remote<{ categories: string[]; areas: string[] }>;
  private readonly searchSoon = debounce(() => void this.list.restart(), typingPauseMs);

  /** With an `offerId`, only the stores that take that offer's coupons. */
  constructor(call: Call, offerId?: string) {
    this.choices = new Remote(() => call(catalogRoutes.storeFilters, {}));
    this.list = new PagedList((cursor) => {
      const { category, area, takesMyCoupons } = this.filters;
      const q = this.text.trim().slice(0, maxQueryLength) || undefined;
      return call(catalogRoutes.stores, {
        query: {
          cursor,
          q,
          category,
          area,
          offerId,
          takesMyCoupons: takesMyCoupons ? 'true' : undefined,
        },
      });
    });
    makeAutoObservable<this, 'searchSoon'>(this, { searchSoon: false });
  }

  get isNarrowed(): boolean {
    return this.text.trim() !== '' || Object.values(this.filters).some(Boolean);
  }

  async refresh(): Promise<void> {
    await Promise.all([this.list.refresh(), this.choices.refresh()]);
  }

  type(text: string): void {
    this.text = text;
    this.searchSoon();
  }

  filterBy(change: Filters): void {
    this.filters = { ...this.filters, ...change };
    this.searchSoon();
    this.searchSoon.flush();
  }

  clear(): void {
    this.text = '';
    this.filters = {};
    this.filterBy({});
  }
}
