import { Agent } from 'node:http';

import { getAdapter } from 'axios';

import { socketChangeFeed } from '@/platform/account/socketChangeFeed';
import { receiveMail } from '@dev/inbox';
import { createSimulatedClock } from '@dev/simulation/simulatedClock';

import { API_URL } from './addresses';

// Node does not retry a request on an idle connection that the server has just closed.
const httpAgent = new Agent({ keepAlive: false });

/** The running API, worker and mail sink, with the members of createTestBackend(). */
export function createRealBackend(apiUrl = API_URL) {
  return {
    apiUrl,
    httpAdapter: (config) => getAdapter('http')({ ...config, httpAgent }),
    changeFeed: socketChangeFeed,
    // Phones' timers never fire by themselves, so only the socket can cause an unrequested pull.
    clock: { ...createSimulatedClock(0), getNowMs: Date.now },
    receiveCode: async (email) => (await receiveMail(email)).code,
  };
}
