import { getAdapter } from 'axios';

import { socketChangeFeed } from '@/platform/account/socketChangeFeed';
import { receiveMail } from '@dev/inbox';
import { createSimulatedClock } from '@dev/simulation/simulatedClock';

import { API_URL } from './addresses';

/** The running API, worker and mail sink, with the members of createTestBackend(). */
export function createRealBackend() {
  return {
    apiUrl: API_URL,
    httpAdapter: getAdapter('http'),
    changeFeed: socketChangeFeed,
    // Phones' timers never fire by themselves, so only the socket can cause an unrequested pull.
    clock: { ...createSimulatedClock(0), getNowMs: Date.now },
    receiveCode: async (email) => (await receiveMail(email)).code,
  };
}
