import type { Page } from '@playwright/test';

/** Call it before the page loads. Returns a function that lets sockets through again. */
export async function blockSocket(page: Page): Promise<() => void> {
  let isBlocked = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isBlocked) void socket.close();
    else socket.connectToServer();
  });
  return () => void (isBlocked = false);
}

/** The next request to this path reaches the server, and its reply is lost. */
export async function loseNextReply(page: Page, path: string): Promise<void> {
  await page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
