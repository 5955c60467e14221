import { AxiosError, type AxiosAdapter } from 'axios';

import { createMemoryStorage, type MemoryStorage } from '@dev/simulation/memoryStorage';
import { createSimulatedClock, type SimulatedClock } from '@dev/simulation/simulatedClock';
import { createStandIns, type StandIns } from '@dev/standIns/createStandIns';

const START_TIME_MS = new Date(2027, 0, 11, 9, 41).getTime();

export type SimulatedDevice = StandIns & { clock: SimulatedClock; storage: MemoryStorage };
type Options = Partial<Pick<SimulatedDevice, 'clock' | 'storage' | 'apiUrl' | 'httpAdapter'>>;

export const rejectRequest: AxiosAdapter = async (config) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

/** A phone in Node: simulated time, storage in memory and, by default, no reachable server. */
export function createSimulatedDevice({
  clock = createSimulatedClock(START_TIME_MS),
  storage = createMemoryStorage(),
  apiUrl = 'http://localhost',
  httpAdapter = rejectRequest,
}: Options = {}): SimulatedDevice {
  const standIns = createStandIns({ clock, storage, apiUrl, httpAdapter, MapView: () => null });
  return { ...standIns, clock, storage };
}
