import { io } from 'socket.io-client';
import { timings } from '#contract/limits';

interface SocketOptions<Events> {
  /** The access token or store key, asked anew for each handshake. */
  credential: () => string | null;
  events: Events;
  /** Events can be missed, so re-read whenever this reports a connection. */
  onConnectionChange: (isConnected: boolean) => void;
  /** The credential was turned down: renew it, or close the socket. Another try follows. */
  onUnauthenticated: () => Promise<unknown> | void;
}

/** Keeps a socket connected until the returned function closes it. */
export type OpenSocket = <Events extends object>(options: SocketOptions<Events>) => () => void;

export function createSockets(baseUrl: string): OpenSocket {
  return ({ credential, events, onConnectionChange, onUnauthenticated }) => {
    let offered: string | null = null;
    const socket = io(baseUrl, {
      // Long polling would tie a client to one server process.
      transports: ['websocket'],
      forceNew: true,
      auth: (send) => send({ token: (offered = credential()) }),
    });
    let isClosed = false;
    let refusedHandshakes = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;

    // socket.io retries lost connections, but gives up on those that the server itself ends.
    const reconnectIfGivenUp = (): void => {
      if (isClosed || socket.active) return;
      const pauseMs = refusedHandshakes > 1 ? timings.fallbackPollMs : 0;
      retry = setTimeout(() => socket.connect(), pauseMs);
    };

    socket.on('connect', () => {
      refusedHandshakes = 0;
      onConnectionChange(true);
    });
    socket.on('disconnect', () => {
      onConnectionChange(false);
      reconnectIfGivenUp();
    });
    socket.on('connect_error', async (error) => {
      if (!socket.active) refusedHandshakes += 1;
      // An HTTP call may have renewed the credential since it was offered.
      if (error.message === 'UNAUTHENTICATED' && offered === credential())
        await onUnauthenticated();
      reconnectIfGivenUp();
    });
    for (const [name, listener] of Object.entries(events)) socket.on(name, listener as () => void);

    return () => {
      isClosed = true;
      clearTimeout(retry);
      socket.off().disconnect();
    };
  };
}
