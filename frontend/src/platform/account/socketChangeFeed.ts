import { io } from 'socket.io-client';

import type { ChangeFeed } from '@/ports/account';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export const socketChangeFeed: ChangeFeed = {
  watchChanges: (apiUrl, token, onChange) => {
    // io() would read a path in the address as a namespace.
    const { origin, pathname } = new URL(apiUrl);
    const socket = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    });
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    socket.on('changed', onChange);
    // Events that were sent while the socket was closed are lost.
    socket.on('connect', onChange);
    socket.on('connect_error', () => {
      if (socket.active) return;
      // Socket.IO does not retry a refusal. The pull finds out whether the token was revoked.
      retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
      onChange();
    });
    return () => {
      clearTimeout(retryTimer);
      socket.disconnect();
    };
  },
};
