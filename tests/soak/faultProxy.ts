import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { Agent, request } from 'undici';
import type { Dice } from './dice';
import { Tally } from './tally';

const faultWeights = {
  none: 94,
  'requests dropped': 1,
  'requests delayed': 1,
  'requests delivered after the caller gave up': 1,
  'requests repeated': 1,
  'replies dropped': 1,
  'replies delayed': 1,
};
const longestDelayMs = 500;

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** A bad network and a load balancer in one: each request goes to any of `targets()`. */
export async function startFaultProxy(dice: Dice, targets: () => string[]) {
  const faults = new Tally();
  const dispatcher = new Agent();
  const inFlight = new Set<Promise<void>>();
  let isCalm = false;
  let stalledUntilMs = 0;

  const delay = () => setTimeout(dice.between(1, longestDelayMs));

  /** Undefined if the target is down, or dies on the way. */
  async function forward({ method, url, headers }: IncomingMessage, body: Buffer) {
    const target = dice.pick(targets());
    if (!target) return undefined;
    try {
      const reply = await request(target + url, { method, headers, body, dispatcher });
      return { ...reply, body: await reply.body.bytes() };
    } catch {
      return undefined;
    }
  }

  async function relay(incoming: IncomingMessage, outgoing: ServerResponse) {
    const body = await buffer(incoming);
    const fault = isCalm ? 'none' : dice.weighted(faultWeights);
    if (fault !== 'none') faults.add(fault);
    if (Date.now() < stalledUntilMs) {
      faults.add('requests stalled');
      await setTimeout(stalledUntilMs - Date.now());
    }
    const send = () => forward(incoming, body);

    let reply;
    switch (fault) {
      case 'none':
        reply = await send();
        break;
      case 'requests dropped':
        break;
      case 'requests delayed':
        reply = await delay().then(send);
        break;
      case 'requests delivered after the caller gave up':
        outgoing.destroy();
        await delay().then(send);
        break;
      case 'requests repeated':
        [reply] = await Promise.all([send(), send()]);
        break;
      case 'replies dropped':
        await send();
        break;
      case 'replies delayed':
        [reply] = await Promise.all([send(), delay()]);
        break;
    }
    if (reply) outgoing.writeHead(reply.statusCode, reply.headers).end(reply.body);
    else outgoing.destroy();
  }

  const server = createServer((incoming, outgoing) => {
    const relayed = relay(incoming, outgoing)
      .catch(() => void outgoing.destroy())
      .finally(() => inFlight.delete(relayed));
    inFlight.add(relayed);
  });
  // Replies carry the target's keep-alive time, so closing sooner would be an uncounted fault.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    faults,
    stall(ms: number) {
      stalledUntilMs = Date.now() + ms;
    },
    /** Ends the faults, and waits until every late request has been delivered. */
    async calm() {
      isCalm = true;
      await Promise.all(inFlight);
    },
    async stop() {
      server.close().closeAllConnections();
      await dispatcher.destroy();
    },
  };
}
