import { expect, test } from '@playwright/test';

import { createAccountApi } from '@/api/accountApi';
import { createHttpClient } from '@/api/httpClient';
import { createUniqueEmail } from '@dev/inbox';
import { createRandom } from '@dev/simulation/random';
import { buildHazard, buildRoute } from '@test/support/routeFixtures';
import { createTestBackend } from '@test/support/syncPhone';

import { createRealBackend } from './support/realBackend';

const BACKENDS = { fake: createTestBackend, real: createRealBackend };

const formatSecond = (second) => new Date(Date.UTC(2025, 0, 1, 0, 0, second)).toISOString();
const getFailure = (request) =>
  request.then(
    () => null,
    ({ response }) => `${response.status} ${response.data.code}`,
  );

function createClient(backend) {
  const api = createAccountApi(createHttpClient(backend.apiUrl, backend.httpAdapter));
  async function requestCode(email) {
    return backend.receiveCode(await api.requestCode({ email, language: 'en' }));
  }
  async function signIn(email = createUniqueEmail()) {
    return api.verifyCode({ email, code: await requestCode(email) });
  }
  return { ...api, requestCode, signIn };
}

function buildVersion(id, second, overrides = {}) {
  return buildRoute({ id, updatedAt: formatSecond(second), ...overrides });
}

function buildNote(routeId, second, overrides = {}) {
  const updatedAt = formatSecond(second);
  return buildHazard({ id: crypto.randomUUID(), routeId, updatedAt, ...overrides });
}

for (const [name, createBackend] of Object.entries(BACKENDS)) {
  test.describe(`${name} backend`, () => {
    const backend = createBackend();
    const client = createClient(backend);
    let routeId;
    test.beforeEach(() => (routeId = crypto.randomUUID()));

    test('case and spaces in the address and the code do not matter', async () => {
      const email = createUniqueEmail();
      const code = await client.requestCode(` ${email.toUpperCase()}`);

      const session = await client.verifyCode({ email: `${email} `, code: [...code].join(' ') });

      expect(session.email).toBe(email);
    });

    test('an invalid address is refused', async () => {
      expect(await getFailure(client.requestCode('walker'))).toBe('422 invalid_email');
    });

    test('a code works once', async () => {
      const email = createUniqueEmail();
      const verification = { email, code: await client.requestCode(email) };

      const attempts = [1, 2, 3].map(() => getFailure(client.verifyCode(verification)));

      const failures = (await Promise.all(attempts)).filter(Boolean);
      expect(failures).toEqual(['422 invalid_code', '422 invalid_code']);
    });

    test('five wrong attempts lock a code', async () => {
      const email = createUniqueEmail();
      const code = await client.requestCode(email);
      for (const wrongCode of '12345')
        await getFailure(client.verifyCode({ email, code: wrongCode }));

      expect(await getFailure(client.verifyCode({ email, code }))).toBe('422 invalid_code');
    });

    test('a revoked token gets 401', async () => {
      const { token } = await client.signIn();

      await client.revokeToken(token);

      expect(await getFailure(client.getChanges(token, null))).toBe('401 unauthorized');
    });

    test('a route comes back unchanged, and only once per cursor', async () => {
      const { token, userId } = await client.signIn();
      const route = buildVersion(routeId, 1, { hazards: [buildNote(routeId, 1)] });

      await client.putRoute(token, route);

      const page = await client.getChanges(token, null);
      expect(page).toMatchObject({ routes: [{ ...route, ownerId: userId }], hasMore: false });
      expect((await client.getChanges(token, page.cursor)).routes).toEqual([]);
    });

    test('a future timestamp is clamped', async () => {
      const { token } = await client.signIn();

      const route = buildRoute({ id: routeId, updatedAt: '2999-01-01T00:00:00.000Z' });
      const { updatedAt } = await client.putRoute(token, route);

      expect(updatedAt <= (await client.getChanges(token, null)).serverTime).toBe(true);
    });

    test('a name may have 60 graphemes', async () => {
      const { token } = await client.signIn();
      const putName = (name) =>
        getFailure(client.putRoute(token, buildVersion(routeId, 1, { name })));

      for (const grapheme of ['e\u0301', '👩🏽‍🦯', '🇫🇮', 'क्षि']) {
        expect(await putName(grapheme.repeat(60))).toBeNull();
        expect(await putName(grapheme.repeat(61))).toBe('422 invalid_request');
      }
    });

    test("a user cannot read or overwrite another's route", async () => {
      const [owner, stranger] = await Promise.all([client.signIn(), client.signIn()]);
      const route = await client.putRoute(owner.token, buildVersion(routeId, 1));
      expect((await client.getChanges(stranger.token, null)).routes).toEqual([]);

      await client.putRoute(stranger.token, {
        ...route,
        name: 'Taken',
        updatedAt: formatSecond(9),
      });

      expect((await client.getChanges(owner.token, null)).routes).toEqual([route]);
    });

    test('a deleted account starts again empty', async () => {
      const { token, email } = await client.signIn();
      await client.putRoute(token, buildVersion(routeId, 1));

      await client.deleteAccount(token);

      expect(await getFailure(client.getChanges(token, null))).toBe('401 unauthorized');
      expect((await client.getChanges((await client.signIn(email)).token, null)).routes).toEqual(
        [],
      );
    });
  });
}

test('the merge rules of the app and the server agree on 200 random uploads', async () => {
  const clients = Object.values(BACKENDS).map((createBackend) => createClient(createBackend()));
  const sessions = await Promise.all(clients.map((client) => client.signIn()));
  const { getUniform } = createRandom(1);
  const routeId = crypto.randomUUID();
  const hazardIds = Array.from({ length: 4 }, () => crypto.randomUUID());

  for (let index = 0; index < 200; index++) {
    // A narrow, rising window makes ties, wins and losses all frequent.
    const drawSecond = () => Math.floor(getUniform(index / 4, index / 4 + 4));
    const drawDeletion = () => (getUniform(0, 1) < 0.2 ? formatSecond(index) : null);
    const hazards = hazardIds
      .filter(() => getUniform(0, 1) < 0.5)
      .map((id) =>
        buildNote(routeId, drawSecond(), { id, note: `${index}`, deletedAt: drawDeletion() }),
      );
    const changes = { name: `${index}`, hazards, deletedAt: drawDeletion() };
    const route = buildVersion(routeId, drawSecond(), changes);

    const [fakeResult, realResult] = await Promise.all(
      clients.map((client, clientIndex) => client.putRoute(sessions[clientIndex].token, route)),
    );

    expect({ ...realResult, ownerId: null }).toEqual({ ...fakeResult, ownerId: null });
  }
});
