import { type AxiosAdapter, getAdapter } from 'axios';

import { rejectRequest } from '@dev/simulation/createSimulatedDevice';

export type PreviewNetwork = { httpAdapter: AxiosAdapter; waitUntilIdle(): Promise<unknown> };

/** The browser's HTTP transport, which fails while `isOnline` is false. */
export function createPreviewNetwork(isOnline: () => boolean): PreviewNetwork {
  const sendRequest = getAdapter('xhr');
  const pendingRequests = new Set<Promise<unknown>>();
  return {
    httpAdapter: async (config) => {
      const request = (isOnline() ? sendRequest : rejectRequest)(config);
      pendingRequests.add(request);
      return request.finally(() => pendingRequests.delete(request));
    },
    waitUntilIdle: () => Promise.allSettled(pendingRequests),
  };
}
