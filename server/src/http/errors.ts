import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { refusals, type RecordedRefusal } from '#contract/errors';
import { Overloaded, Refused } from '../refusal';

/** Connection, rollback, resource, lock and shutdown errors: the same request may work next time. */
const passingSqlStates = /^(08|40|53|55|57)/;
const connectionTrouble = /ECONN|ENOENT|ETIMEDOUT|EPIPE|Connection terminated|timeout exceeded/;

export function isPassing(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return passingSqlStates.test(error.code ?? '');
  const { code, message } = error as FastifyError;
  return error instanceof Overloaded || connectionTrouble.test(`${code} ${message}`);
}

export function sendRefusal(
  reply: FastifyReply,
  refusal: RecordedRefusal,
  status: number = refusals[refusal.code].status,
): void {
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  const fields = Object.entries(refusal.fields ?? {}).map(([name, why]) => `${name}: ${why}`);
  const message = fields.length > 0 ? fields.join('; ') : refusals[refusal.code].message;
  reply.code(status).send({ ...refusal, message });
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof Refused) return sendRefusal(reply, error.refusal);

  if (error.statusCode === 413) {
    const fields = { body: 'Is too large' };
    return sendRefusal(reply, { code: 'INVALID_REQUEST', reason: 'too_large', fields }, 413);
  }
  if (error.statusCode && error.statusCode < 500) {
    return sendRefusal(reply, { code: 'INVALID_REQUEST', fields: { request: error.message } });
  }

  const route = request.routeOptions.url;
  if (isPassing(error)) {
    if (!(error instanceof Overloaded)) request.log.warn({ err: error, route }, 'unavailable');
    reply.code(503).header('retry-after', 1);
    reply.send({ code: 'UNAVAILABLE', message: 'The server is busy; ask again shortly' });
  } else {
    request.log.error({ err: error, route }, 'request failed');
    reply
      .code(500)
      .send({ code: 'INTERNAL', message: 'The server failed; the outcome is unknown' });
  }
}
