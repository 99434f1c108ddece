import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { inTurn } from './inTurn';

const database = createAsyncStorage('qrpay');
// An earlier removal must never land after a later write.
const queue = inTurn();

/** Plain storage: never for a token, PIN, code or account number. Each call can reject. */
export const storage = {
  read: <Value>(key: string): Promise<Value | null> =>
    queue(async () => JSON.parse((await database.getItem(key)) ?? 'null') as Value | null),
  write: (key: string, value: unknown): Promise<void> =>
    queue(() => database.setItem(key, JSON.stringify(value))),
  remove: (key: string): Promise<void> => queue(() => database.removeItem(key)),
};
