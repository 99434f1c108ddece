import { Till } from './state/Till';
import { mountPage } from './views/mountPage';
import { TillPage } from './views/TillPage';

const till = new Till();

/** A link can carry the key. It must not stay in the address bar, where customers would see it. */
function takeKeyFromAddress(): string | null {
  const key = new URLSearchParams(location.hash.slice(1)).get('key');
  if (key !== null) history.replaceState(null, '', location.pathname + location.search);
  return key;
}

void till.start(takeKeyFromAddress());
addEventListener('hashchange', () => void till.start(takeKeyFromAddress()));

mountPage(<TillPage till={till} />);
