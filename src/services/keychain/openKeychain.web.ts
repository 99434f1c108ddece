import { del, get, set } from 'idb-keyval';
import { inTurn } from '../inTurn';
import type { OpenKeychain } from './types';

interface Sealed {
  /** Not extractable: the page can use it, but cannot read its bytes. */
  key: CryptoKey;
  cipher: AesGcmParams;
  ciphertext: ArrayBuffer;
}

async function seal(secret: string): Promise<Sealed> {
  const name = 'AES-GCM';
  const key = await crypto.subtle.generateKey({ name, length: 256 }, false, ['encrypt', 'decrypt']);
  const cipher = { name, iv: crypto.getRandomValues(new Uint8Array(12)) };
  const ciphertext = await crypto.subtle.encrypt(cipher, key, new TextEncoder().encode(secret));
  return { key, cipher, ciphertext };
}

async function unseal({ key, cipher, ciphertext }: Sealed): Promise<string> {
  return new TextDecoder().decode(await crypto.subtle.decrypt(cipher, key, ciphertext));
}

export const openKeychain: OpenKeychain = (name) => {
  const entry = `keychain.${name}`;
  // Sealing takes time, and a write must not land after the clear that followed it.
  const queue = inTurn();
  return {
    read: () =>
      queue(async () => {
        const sealed = await get<Sealed>(entry);
        return sealed ? unseal(sealed) : null;
      }),
    write: (secret) => queue(async () => set(entry, await seal(secret))),
    clear: () => queue(() => del(entry)),
  };
};
