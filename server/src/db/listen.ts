import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

/** Resolves once listening. `onGap` says that notifications may have been missed. */
export type Listen = (
  channel: string,
  handlers: { onMessage: (payload: string) => void; onGap?: () => void },
) => Promise<void>;

const reconnectPauseMs = 500;

/** Listens on a connection of its own, and reconnects, until the signal aborts. */
export function listenAt(url: string, signal: AbortSignal): Listen {
  return async (channel, { onMessage, onGap }) => {
    let client: pg.Client;

    async function connect(): Promise<void> {
      client = new pg.Client({ connectionString: url, keepAlive: true });
      // An error is followed by the end of the connection, which is handled below.
      client.on('error', () => undefined);
      client.on('notification', ({ payload }) => onMessage(payload ?? ''));
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      client.once('end', () => void reconnect());
    }

    async function reconnect(): Promise<void> {
      while (!signal.aborted) {
        try {
          await connect();
          return onGap?.();
        } catch {
          await setTimeout(reconnectPauseMs);
        }
      }
    }

    await connect();
    signal.addEventListener('abort', () => void client.end());
  };
}
