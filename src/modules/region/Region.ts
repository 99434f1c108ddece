import type { Language } from '#contract/fields';
import { accountRoutes, type RegionConfig, type Terms } from '#contract/routes/account';
import type { Call } from '../../services/http';
import { SavedCopy } from '../../services/SavedCopy';
import { Remote } from '../loading';

/** What the operator publishes: the region's name, its banks, whom to call, and the terms. */
export class Region {
  readonly config: Remote<RegionConfig>;
  readonly terms: Remote<Terms>;
  /** So that the support number is at hand offline. */
  private readonly copy = new SavedCopy<RegionConfig>('region');

  constructor(call: Call) {
    this.terms = new Remote(() => call(accountRoutes.terms, {}));
    this.config = new Remote(async () => {
      const reply = await call(accountRoutes.config, {});
      if (reply.kind === 'ok') this.copy.write(reply.answer);
      return reply;
    });
  }

  async restore(): Promise<void> {
    this.config.assume(await this.copy.read());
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
