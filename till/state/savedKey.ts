import { openKeychain } from '../../src/services/keychain';

export const savedKey = openKeychain('till');
