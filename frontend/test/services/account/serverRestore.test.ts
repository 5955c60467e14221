import { SILENT_FEED } from '@dev/standIns/account/createAccountStandIns';
import { createSignedInPhone, createTestBackend, EMAIL } from '@test/support/syncPhone';

let backend, walker, routeId, restoreBackup;

const addPhone = () => createSignedInPhone(backend, EMAIL, { changeFeed: SILENT_FEED });

beforeEach(async () => {
  backend = createTestBackend();
  walker = await addPhone();
  routeId = await walker.saveRoute('Backed up');
  await walker.account.syncNow();
  await walker.account.syncNow();
  restoreBackup = backend.createBackup();
});

/** Lets the edit's own pass upload it. The phone's cursor stays before the upload. */
async function uploadEdit(edit) {
  await edit;
  await backend.clock.advance(1000);
}

describe.each([
  ['has pulled', () => walker.account.syncNow()],
  ['has not pulled', async () => {}],
])('after a restore that loses an upload which the phone %s back', (_, finishSync) => {
  async function loseEdit(edit) {
    await uploadEdit(edit);
    await finishSync();
    restoreBackup();
  }

  test('a new route is uploaded again', async () => {
    await loseEdit(walker.saveRoute('Lost'));

    await walker.account.syncNow();

    expect((await addPhone()).listNames()).toEqual(['Backed up', 'Lost']);
  });

  test('a new hazard is uploaded again, also after a restart', async () => {
    await loseEdit(walker.addHazard(routeId, 'Open trench'));

    await walker.restart();
    await walker.account.syncNow();

    expect((await addPhone()).listNotes()).toEqual(['Open trench']);
  });

  test("another phone's later hazard arrives", async () => {
    await loseEdit(walker.saveRoute('Lost'));
    await uploadEdit((await addPhone()).addHazard(routeId, 'Open trench'));

    await walker.account.syncNow();

    expect(walker.listNotes()).toEqual(['Open trench']);
  });

  test('a deleted route is listed again, as on the server', async () => {
    await loseEdit(walker.routeBook.deleteRoute(routeId));

    await walker.account.syncNow();

    expect(walker.listNames()).toEqual(['Backed up']);
  });

  test('a route that the backup holds unchanged is not uploaded again', async () => {
    await loseEdit(walker.saveRoute('Lost'));
    walker.requests = [];

    await walker.account.syncNow();

    expect(walker.requests).not.toContain(`put /routes/${routeId}`);
  });
});

test('without a restore, the pass after an upload takes one request', async () => {
  await uploadEdit(walker.saveRoute('New'));
  walker.requests = [];

  await walker.account.syncNow();

  expect(walker.requests).toEqual(['get /sync']);
});

test('a checkpoint that was stored without uploadedRouteIds is readable', async () => {
  const key = `sync/${walker.account.store.getState().user.id}`;
  const checkpoint = JSON.parse(walker.storage.items.get(key));
  delete checkpoint.value.uploadedRouteIds;
  walker.storage.items.set(key, JSON.stringify(checkpoint));

  await walker.account.syncNow();

  expect([...walker.storage.items.keys()].join()).not.toContain('unreadable/');
});
