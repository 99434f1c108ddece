import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface Delivered {
  to: string;
  text: string;
}

const portOf = (server) => (server.address() as AddressInfo).port;

export async function startMailServer() {
  const inbox: Delivered[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody@') ? new Error(`No mailbox for ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const [headers, body] = (await text(stream)).split('\r\n\r\n');
      const decoded = /encoding: base64/i.test(headers) ? Buffer.from(body, 'base64') : body;
      inbox.push({ to: envelope.rcptTo[0].address, text: String(decoded) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    inbox,
    settings: { SMTP_URL: `smtp://127.0.0.1:${portOf(smtp.server)}`, MAIL_FROM: 'pay@example.jp' },
    stop: () => smtp.close(),
  };
}

/** Twilio's "create a Message", as its API reference describes it. */
export async function startSmsServer() {
  const [sid, token, from] = [`AC${'0'.repeat(32)}`, 'test-token', '+15005550006'];
  const inbox: Delivered[] = [];

  const server = createServer(async (request, response) => {
    const answer = (status: number, body: object) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    const form = new URLSearchParams(await text(request));
    const [to, body] = [form.get('To') ?? '', form.get('Body')];

    if (request.method !== 'POST' || request.url !== `/2010-04-01/Accounts/${sid}/Messages.json`) {
      return answer(404, { code: 20404, message: 'Not found', status: 404 });
    }
    if (request.headers.authorization !== `Basic ${btoa(`${sid}:${token}`)}`) {
      return answer(401, { code: 20003, message: 'Authenticate', status: 401 });
    }
    if (!/^\+\d+$/.test(to) || form.get('From') !== from || !body) {
      return answer(400, { code: 21211, message: 'Invalid parameter', status: 400 });
    }
    inbox.push({ to, text: body });
    answer(201, { sid: `SM${'0'.repeat(32)}`, account_sid: sid, to, from, body, status: 'queued' });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    inbox,
    settings: {
      TWILIO_API_URL: `http://127.0.0.1:${portOf(server)}`,
      TWILIO_ACCOUNT_SID: sid,
      TWILIO_AUTH_TOKEN: token,
      TWILIO_FROM: from,
    },
    stop: () => server.close(),
  };
}
