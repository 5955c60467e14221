import { rebootDevice, startApp } from '@test/faults/faultSupport';
import { buildHazard, buildRoute, storeRoute } from '@test/support/routeFixtures';

/** Launches with a stored hazard 50 m along the walk, while the route book's read fails. */
async function launchWithoutRouteBook() {
  const firstRun = await startApp();
  await storeRoute(firstRun.routeRepository, buildRoute({ hazards: [buildHazard()] }));
  const device = rebootDevice(firstRun.device);
  const multiGet = jest.spyOn(device.storage, 'multiGet').mockRejectedValue(new Error('I/O error'));
  return { app: await startApp(device), repairStorage: () => multiGet.mockRestore() };
}

test('a walk without the route book warns that hazards will not be announced', async () => {
  const { app } = await launchWithoutRouteBook();

  app.startNewWalk();
  await app.walk('0,0 0,30');

  expect(app.getSpokenText()).toContain('marked hazards will not be announced');
});

test('a route book that failed at launch is read again when a walk starts', async () => {
  const { app, repairStorage } = await launchWithoutRouteBook();
  repairStorage();

  app.startNewWalk();
  await app.walk('0,0 0,50');

  expect(app.getSpokenText()).toContain('Construction within');
});
