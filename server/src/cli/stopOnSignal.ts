import closeWithGrace from 'close-with-grace';

/** Longer than any request or bank call may take. */
const graceMs = 15_000;

/** On Ctrl-C or SIGTERM, lets what is under way finish, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  closeWithGrace({ delay: graceMs }, async ({ err }) => {
    if (err) console.error(err);
    await stop();
  });
}
