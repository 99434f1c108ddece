import { openKeychain } from './openKeychain';

export { openKeychain };
export type { Keychain } from './types';

/** The member's sign-in. */
export const keychain = openKeychain('sign-in');
