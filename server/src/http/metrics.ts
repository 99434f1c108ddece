import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';
import type { Database } from '../db/database';

/** Measures `app`, and gives another server that shows the figures on /metrics. */
export function measure(app: FastifyInstance, db: Database): FastifyInstance {
  collectDefaultMetrics();

  const requestSeconds = new Histogram({
    name: 'qrpay_http_request_seconds',
    help: 'Time to answer, by route and status',
    labelNames: ['route', 'status'],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { route: request.routeOptions.url ?? 'none', status: reply.statusCode };
    requestSeconds.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  new Gauge({
    name: 'qrpay_oldest_pending_instruction_seconds',
    help: 'How long the bank has left a charge or return unanswered',
    async collect() {
      const [oldest] = await db.query(sql<{ seconds: number | null }>`
        select extract(epoch from now() - min(created_at))::float as seconds
        from bank_instructions where status = 'pending'
      `);
      this.set(oldest?.seconds ?? 0);
    },
  });

  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
}
