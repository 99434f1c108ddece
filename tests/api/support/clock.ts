import { accountRoutes } from '#contract/routes/account';
import type { Sandbox } from '../../support/sandbox';

const dayMs = 86_400_000;
const japanOffsetMs = 9 * 3_600_000;

/**
 * Stops the sandbox's clock at noon in Japan, so that a test can stand in one exact second however
 * slow the machine is. It still moves forward through POST /sandbox/clock.
 */
export async function stopClock(sandbox: Sandbox) {
  const dayAfter = (ms: number, days: number) =>
    new Date(ms + japanOffsetMs + days * dayMs).toISOString().slice(0, 10);

  await sandbox.sql(`
    create or replace function region_now() returns timestamptz language plpgsql as $$
    begin
      return timestamptz '${dayAfter(Date.now(), 1)} 12:00+09' + (select clock_offset from region);
    end $$
  `);
  const nowMs = async () => Date.parse((await sandbox.api.ok(accountRoutes.health)).serverTime);

  return {
    /** The date in Japan, that many days from now. */
    day: async (daysAhead: number) => dayAfter(await nowMs(), daysAhead),
    async moveTo(day: string, timeInJapan: string) {
      const targetMs = Date.parse(`${day}T${timeInJapan}+09:00`);
      await sandbox.advanceClock((targetMs - (await nowMs())) / 1000);
      if ((await nowMs()) !== targetMs) throw new Error('The clock has not stopped');
    },
  };
}
