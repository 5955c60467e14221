import { test as base, expect } from '@playwright/test';

import { createUniqueEmail } from '@dev/inbox';
import { SILENT_FEED } from '@dev/standIns/account/createAccountStandIns';
import { createSignedInPhone } from '@test/support/syncPhone';
import { runSyncSimulation } from '@test/support/syncSimulation';

import { createRealBackend } from './support/realBackend';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern
  addPhone: async ({}, runTest) => {
    const backend = createRealBackend();
    const email = createUniqueEmail();
    const phones = [];
    await runTest(async (adapters) => {
      phones.push(await createSignedInPhone(backend, email, adapters));
      return phones.at(-1);
    });
    phones.forEach((phone) => phone.kill());
  },
});

async function shareRouteWithHazard(sender, receiver) {
  const routeId = await sender.saveRoute();
  await sender.addHazard(routeId, 'Open trench');
  await expect.poll(receiver.listNotes).toEqual(['Open trench']);
  return routeId;
}

test('acceptance check 12: a deleted route and its hazards are gone after sync', async ({
  addPhone,
}) => {
  const [walker, helper] = [await addPhone(), await addPhone()];
  const routeId = await shareRouteWithHazard(walker, helper);

  await walker.routeBook.deleteRoute(routeId);

  await expect.poll(helper.listRoutes).toEqual([]);
  for (const phone of [walker, helper, await addPhone()]) {
    await phone.restart();
    await phone.account.syncNow();
    expect(phone.listRoutes()).toEqual([]);
    expect(JSON.stringify([...phone.storage.items])).not.toContain(routeId);
  }
});

test("a helper's note and the walker's offline hazard both survive", async ({ addPhone }) => {
  const [walker, helper] = [await addPhone(), await addPhone()];
  const routeId = await shareRouteWithHazard(walker, helper);
  await walker.setOnline(false);

  await walker.addHazard(routeId, 'Low branch');
  const [hazard] = helper.listHazards();
  await helper.routeBook.editHazard(hazard, { ...hazard, note: 'Trench on the left' });
  await walker.setOnline(true);

  await expect.poll(walker.listNotes).toEqual(['Low branch', 'Trench on the left']);
  await expect.poll(helper.listNotes).toEqual(['Low branch', 'Trench on the left']);
});

test('sync works without the socket', async ({ addPhone }) => {
  const walker = await addPhone({ changeFeed: SILENT_FEED });
  const helper = await addPhone({ changeFeed: SILENT_FEED });
  await walker.saveRoute('Library');

  await walker.account.syncNow();
  await helper.account.syncNow();

  expect(helper.listNames()).toEqual(['Library']);
});

test('account deletion signs the other phone out with its routes intact', async ({ addPhone }) => {
  const [walker, helper] = [await addPhone(), await addPhone()];
  await shareRouteWithHazard(walker, helper);

  await helper.account.deleteAccount();

  await expect.poll(() => walker.account.store.getState().status).toBe('expired');
  expect(walker.listNotes()).toEqual(['Open trench']);
});

for (const seed of [1, 2]) {
  test(`three phones converge through the real server (seed ${seed})`, async () => {
    const result = await runSyncSimulation(createRealBackend(), createUniqueEmail(), seed, 150);

    expect(result.lostIds).toEqual([]);
    expect(result.expectedHazardCount).toBeGreaterThan(0);
  });
}
