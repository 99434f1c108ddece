import { makeAutoObservable, runInAction } from 'mobx';
import type { Language } from '#contract/fields';
import { phoneLanguage } from '../../services/phoneLanguage';
import { storage } from '../../services/storage';

export const textScales = [1, 1.25, 1.5, 2] as const;
type TextScale = (typeof textScales)[number];

interface Choices {
  language: Language | 'phone';
  textScale: TextScale;
  payTab: 'scan' | 'present';
  /** The terms last accepted on this phone. The server hears of it once someone signs in. */
  termsVersion: string | null;
}

const storageKey = 'preferences';

export class Preferences {
  choices: Choices = { language: 'phone', textScale: 1, payTab: 'scan', termsVersion: null };

  constructor() {
    makeAutoObservable(this);
  }

  get language(): Language {
    return this.choices.language === 'phone' ? phoneLanguage() : this.choices.language;
  }

  /** With unreadable storage the app still opens, on its defaults. */
  async load(): Promise<void> {
    const saved = await storage.read<Choices>(storageKey).catch(() => null);
    runInAction(() => Object.assign(this.choices, saved));
  }

  /** Applies at once, and says whether the choice will outlast this launch. */
  choose(change: Partial<Choices>): Promise<boolean> {
    Object.assign(this.choices, change);
    return storage.write(storageKey, this.choices).then(
      () => true,
      () => false,
    );
  }
}
