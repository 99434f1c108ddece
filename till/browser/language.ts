import { action, autorun, observable } from 'mobx';
import { language, type Language } from '#contract/fields';
import { phoneLanguage } from '../../src/services/phoneLanguage';

const storageKey = 'qrpay.pageLanguage';
const saved = (): Language => language.catch(phoneLanguage).parse(localStorage.getItem(storageKey));

const current = observable.box(saved());
const reread = action(() => current.set(saved()));

// Fires when another tab, or the page around this frame, switches.
addEventListener('storage', reread);
autorun(() => (document.documentElement.lang = current.get()));

/** The browser's language, until someone switches it. */
export const pageLanguage = (): Language => current.get();

export function switchLanguage(): void {
  localStorage.setItem(storageKey, current.get() === 'ja' ? 'en' : 'ja');
  reread();
}
