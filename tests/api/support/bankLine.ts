import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';

const secret = 'a secret that only these tests use';

export function signed(message: object, { key = secret, at = new Date() } = {}) {
  const [id, body] = [randomUUID(), JSON.stringify(message)];
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(at.getTime() / 1000)),
    'webhook-signature': new Webhook(Buffer.from(key), { format: 'raw' }).sign(id, at, body),
  };
  return { method: 'POST', headers, body };
}

type Message = { type: string; id: string; [field: string]: unknown };
/** What the wallet hears: a body, an HTTP status, or a connection that breaks. */
export type Heard = object | number | 'hang up';
export type Behaviour = (relay: () => Promise<object>, message: Message) => Heard | Promise<Heard>;

/** A gateway that a test can make unreliable, in front of the sandbox bank and its books. */
export async function startBankLine(sandboxUrl: () => string) {
  const line = { received: [] as Message[], behave: ((relay) => relay()) as Behaviour };

  const server = createServer(async (request, response) => {
    const message = new Webhook(Buffer.from(secret), { format: 'raw' }).verify(
      await text(request),
      request.headers as Record<string, string>,
    ) as Message;
    const relay = async () =>
      (await fetch(`${sandboxUrl()}/sandbox/gateway`, signed(message))).json() as Promise<object>;

    const heard = line.behave(relay, message);
    line.received.push(message);
    // The bank lives in the server's process, which a test may have killed.
    const answer = await Promise.resolve(heard).catch(() => 502);
    if (answer === 'hang up') response.destroy();
    else if (typeof answer === 'number') response.writeHead(answer).end();
    else response.end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(line, {
    settings: {
      GATEWAY_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      GATEWAY_SECRET: secret,
    },
    about: (id: string) => line.received.filter((message) => message.id === id),
    mend: () => void (line.behave = (relay) => relay()),
    close: () => server.close().closeAllConnections(),
  });
}
