import type { Language } from '#contract/fields';
import { accountRoutes, type RegionConfig, type Terms } from '#contract/routes/account';
import type { Call } from '../../services/http';
import { storage } from '../../services/storage';
import { Remote } from '../loading';

const storageKey = 'region';

/** What the operator publishes: the region's name, its banks, whom to call, and the terms. */
export class Region {
  readonly config: Remote<RegionConfig>;
  readonly terms: Remote<Terms>;

  constructor(call: Call) {
    this.terms = new Remote(() => call(accountRoutes.terms, {}));
    this.config = new Remote(async () => {
      const reply = await call(accountRoutes.config, {});
      // Kept so that the support number is at hand offline. It is only a copy.
      if (reply.kind === 'ok') await Promise.allSettled([storage.write(storageKey, reply.answer)]);
      return reply;
    });
  }

  async restore(): Promise<void> {
    this.config.assume(await storage.read<RegionConfig>(storageKey).catch(() => null));
  }

  name(language: Language): string | undefined {
    return this.config.value?.[language === 'ja' ? 'regionName' : 'regionNameEn'];
  }

  institutions(language: Language): { code: string; name: string }[] {
    const institutions = this.config.value?.institutions ?? [];
    return institutions.map(({ code, name, nameEn }) => ({
      code,
      name: language === 'ja' ? name : nameEn,
    }));
  }
}
