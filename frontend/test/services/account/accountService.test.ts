import { createMemoryStorage } from '@dev/simulation/memoryStorage';
import { flushPromises } from '@dev/simulation/simulatedClock';
import {
  createPhone,
  createSignedInPhone,
  createTestBackend,
  EMAIL,
} from '@test/support/syncPhone';

const OTHER_EMAIL = 'other@example.org';
let backend, phone, secureStorage;

beforeEach(async () => {
  backend = createTestBackend();
  secureStorage = createMemoryStorage();
  phone = await createSignedInPhone(backend, EMAIL, { secureStorage });
  await phone.saveRoute('Synced');
  await flushPromises();
});

const getStatus = () => phone.account.store.getState().status;
const readToken = () => JSON.parse(secureStorage.items.get('session')).credentials.token;
const listAccountRoutes = async (email) => (await createSignedInPhone(backend, email)).listNames();

function isTokenValid(token) {
  const headers = { Authorization: `Bearer ${token}` };
  return backend.httpAdapter({ method: 'get', url: '/sync', params: {}, headers }).then(
    () => true,
    () => false,
  );
}

async function signOutWithUnsyncedRoute() {
  await phone.setOnline(false);
  await phone.saveRoute('Unsynced');
  await phone.account.signOut();
  await phone.setOnline(true);
}

test('the token is kept out of ordinary storage', () => {
  expect(JSON.stringify([...phone.storage.items])).not.toContain(readToken());
});

test('the session survives a restart', async () => {
  await phone.restart();

  expect([getStatus(), phone.listNames()]).toEqual(['signedIn', ['Synced']]);
});

test('the first sign-in adopts ownerless routes', async () => {
  const newPhone = await createPhone(backend);
  await newPhone.saveRoute('Ownerless');

  await newPhone.signIn();

  expect(phone.listNames()).toEqual(['Ownerless', 'Synced']);
});

describe('a 401', () => {
  beforeEach(async () => {
    backend.switches.isUnauthorized = true;
    await phone.saveRoute('Unsynced');
    await flushPromises();
  });

  test('signs out and says so', () => {
    expect(getStatus()).toBe('expired');
    expect(phone.messages.toast.getState().text).toMatch(/^You were signed out/);
  });

  test('leaves every route in the route book, also after a restart', async () => {
    await phone.restart();

    expect([getStatus(), phone.listNames()]).toEqual(['expired', ['Synced', 'Unsynced']]);
  });

  test('stops all requests', async () => {
    phone.requests = [];

    await backend.clock.advance(3_600_000);

    expect(phone.requests).toEqual([]);
  });

  test('loses no edit: the next sign-in uploads it', async () => {
    backend.switches.isUnauthorized = false;

    await phone.signIn();

    expect(await listAccountRoutes(EMAIL)).toEqual(['Synced', 'Unsynced']);
  });
});

test('sign-out revokes the token and keeps the routes usable', async () => {
  const token = readToken();

  await phone.account.signOut();
  await flushPromises();

  expect([await isTokenValid(token), phone.listNames()]).toEqual([false, ['Synced']]);
});

test('a sign-out without a connection revokes the token at the next start', async () => {
  const token = readToken();
  phone.getFault = () => 'dropRequest';
  await phone.account.signOut();
  await flushPromises();
  expect([getStatus(), await isTokenValid(token)]).toEqual(['signedOut', true]);

  phone.getFault = () => null;
  await phone.restart();
  await flushPromises();

  expect(await isTokenValid(token)).toBe(false);
});

test("another account neither sees nor receives the previous account's routes", async () => {
  await signOutWithUnsyncedRoute();

  await phone.signIn(OTHER_EMAIL);

  expect([phone.listNames(), await listAccountRoutes(OTHER_EMAIL)]).toEqual([[], []]);
});

test('switching back restores the routes and uploads the unsynced one', async () => {
  await signOutWithUnsyncedRoute();
  await phone.signIn(OTHER_EMAIL);
  await phone.account.signOut();

  await phone.signIn(EMAIL);

  expect(await listAccountRoutes(EMAIL)).toEqual(['Synced', 'Unsynced']);
});

test('removing local routes hides the unsynced ones and erases the rest', async () => {
  await signOutWithUnsyncedRoute();

  await phone.account.removeLocalRoutes();

  expect(phone.listNames()).toEqual([]);
  expect(phone.routeRepository.listSummaries().map(({ name }) => name)).toEqual(['Unsynced']);
});

test('removed routes all come back at the next sign-in', async () => {
  await signOutWithUnsyncedRoute();
  await phone.account.removeLocalRoutes();

  await phone.signIn();

  expect(phone.listNames()).toEqual(['Synced', 'Unsynced']);
});

test('a page that arrives after the routes were removed is discarded', async () => {
  backend.switches.delayMs = 1000;
  phone.storage.items.delete(`sync/${phone.account.store.getState().user.id}`);
  void phone.account.syncNow();
  await flushPromises();

  await phone.account.signOut();
  await phone.account.removeLocalRoutes();
  await backend.clock.advance(1000);

  expect(phone.routeRepository.listSummaries()).toEqual([]);
});

test('account deletion keeps the routes as ownerless and forgets the address', async () => {
  await phone.account.deleteAccount();

  expect(phone.listRoutes()).toMatchObject([{ name: 'Synced', ownerId: null }]);
  expect(JSON.stringify([...phone.storage.items])).not.toContain(EMAIL);
  expect(await listAccountRoutes(EMAIL)).toEqual([]);
});

test('a failed account deletion leaves the user signed in and syncing', async () => {
  phone.getFault = ({ method }) => (method === 'delete' ? 'dropRequest' : null);

  await expect(phone.account.deleteAccount()).rejects.toThrow('Network Error');
  await phone.saveRoute('Later');
  await phone.account.syncNow();

  expect([getStatus(), await listAccountRoutes(EMAIL)]).toEqual(['signedIn', ['Later', 'Synced']]);
});

test('after a deletion on another phone, the same address gets its routes back', async () => {
  await (await createSignedInPhone(backend)).account.deleteAccount();
  await flushPromises();
  expect([getStatus(), phone.listNames()]).toEqual(['expired', ['Synced']]);

  await phone.signIn();

  expect(phone.listRoutes()).toMatchObject([{ name: 'Synced', isSynced: true }]);
});

test('a token that outlived an uninstall is revoked and not used', async () => {
  const token = readToken();
  phone.storage.items.clear();

  await phone.restart();
  await flushPromises();

  expect([getStatus(), await isTokenValid(token)]).toEqual(['signedOut', false]);
});

test('an unreadable keychain does not stop the app or destroy the session', async () => {
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  await phone.restart();
  expect([getStatus(), phone.listNames()]).toEqual(['expired', ['Synced']]);

  await phone.restart();

  expect(getStatus()).toBe('signedIn');
});
