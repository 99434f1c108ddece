import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import type { Sandbox } from '../../support/sandbox';

/** Connects as a phone or till does, but never reconnects. Rejects with the server's refusal. */
export async function listen({ url }: { url: string }, token: unknown) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const heard: { event: string; payload: any }[] = [];
  socket.onAny((event, payload) => heard.push({ event, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  return {
    /** The names of the events that `next` has not taken. */
    unread: () => heard.map(({ event }) => event),
    /** Waits for an event, and takes its payload. */
    async next(event: string) {
      await expect.poll(this.unread).toContain(event);
      return heard.splice(this.unread().indexOf(event), 1)[0].payload;
    },
    closed: () => expect.poll(() => socket.connected).toBe(false),
  };
}

/** Connects once what was announced so far has passed, so that it hears nothing of the set-up. */
export async function listenFromNow(server: Sandbox, token: unknown) {
  const witness = await server.store();
  const till = await listen(server, witness.apiKey);
  await server.sql(`select announce('payments.updated', $1)`, [witness.id]);
  await till.next('payments.updated');
  return listen(server, token);
}
