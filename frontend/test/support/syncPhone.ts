import { AxiosError, getAdapter } from 'axios';

import { createServices } from '@/services/createServices';
import { createFakeBackend } from '@dev/fakeBackend';
import { createMemoryStorage } from '@dev/simulation/memoryStorage';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { createSimulatedClock, flushPromises } from '@dev/simulation/simulatedClock';

import { toCoordinate } from './buildPlan';
import { LIBRARY, LIBRARY_PLAN } from './routeFixtures';

export const EMAIL = 'walker@example.org';
/** The fake backend with the members that the real one has in test/e2e/support/realBackend.ts. */
export function createTestBackend() {
  const clock = createSimulatedClock(Date.UTC(2027, 0, 11, 9, 41));
  const backend = createFakeBackend(clock);
  const receiveCode = async (email) => backend.mails.findLast((mail) => mail.email === email).code;
  return { ...backend, clock, apiUrl: 'http://localhost', receiveCode };
}

/**
 * The real services on a simulated phone that can be restarted and given faults.
 * `getFault(config)` may return 'dropRequest' or 'dropResponse'.
 */
export async function createPhone(backend, adapterOverrides = {}) {
  const storage = createMemoryStorage();
  const sendRequest = getAdapter(backend.httpAdapter);
  const phone = { storage, clockSkewMs: 0, getFault: () => null, requests: [] };

  async function sendWithFaults(config) {
    phone.requests.push(`${config.method} ${config.url}`);
    const fault = phone.getFault(config);
    const response = fault === 'dropRequest' ? null : await sendRequest(config);
    if (fault) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return response;
  }

  async function startServices() {
    let isRunning = true;
    // A killed process makes no further call, so its pending operations never continue.
    const guardCall =
      (call) =>
      (...parameters) =>
        isRunning ? call(...parameters) : new Promise(() => {});
    const device = createSimulatedDevice({
      apiUrl: backend.apiUrl,
      httpAdapter: guardCall(sendWithFaults),
      clock: { ...backend.clock, getNowMs: () => backend.clock.getNowMs() + phone.clockSkewMs },
      storage: {
        ...storage,
        setItem: guardCall(storage.setItem),
        removeItem: guardCall(storage.removeItem),
      },
    });
    phone.device = { ...device, changeFeed: backend.changeFeed, ...adapterOverrides };
    phone.kill = () => {
      isRunning = false;
      device.isOnline.setState(false);
    };
    Object.assign(phone, await createServices(phone.device));
  }

  await startServices();
  return Object.assign(phone, {
    restart: () => {
      phone.kill();
      return startServices();
    },
    signIn: async (email = EMAIL) => {
      await phone.account.requestCode(email);
      await phone.account.signIn(email, await backend.receiveCode(email));
      await phone.account.syncNow();
    },
    setOnline: async (isOnline) => {
      phone.device.isOnline.setState(isOnline);
      await flushPromises();
    },
    saveRoute: (name = LIBRARY.name) =>
      phone.routeBook.savePlan({ ...LIBRARY, name }, LIBRARY_PLAN),
    addHazard: (routeId, note) => {
      const position = toCoordinate([0, 50]);
      return phone.routeBook.addHazard(routeId, {
        type: 'steps',
        temporary: false,
        note,
        position,
      });
    },
    listRoutes: () => phone.routeRepository.store.getState().visibleRoutes,
    listNames: () =>
      phone
        .listRoutes()
        .map(({ name }) => name)
        .sort(),
    listHazards: () => phone.listRoutes().flatMap(({ activeHazards }) => activeHazards),
    listNotes: () =>
      phone
        .listHazards()
        .map(({ note }) => note)
        .sort(),
  });
}

export async function createSignedInPhone(backend, email = EMAIL, adapterOverrides = {}) {
  const phone = await createPhone(backend, adapterOverrides);
  await phone.signIn(email);
  return phone;
}
