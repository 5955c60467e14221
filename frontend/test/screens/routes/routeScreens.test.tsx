import { act, fireEvent, screen } from '@testing-library/react-native';

import { getDistanceM } from '@/domain/geo/geodesy';
import { toCoordinate } from '@test/support/buildPlan';
import { renderApp } from '@test/support/renderApp';
import { buildHazard, buildRoute, storeRoute } from '@test/support/routeFixtures';

/** Presses the topmost control named `name`, and lets storage and navigation settle. */
async function pressControl(name) {
  fireEvent.press(screen.getAllByLabelText(name).at(-1));
  await act(() => jest.runOnlyPendingTimersAsync());
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function openRouteBook(
  routes = [buildRoute({ hazards: [buildHazard({ note: 'Barrier' })] })],
) {
  const context = await renderApp();
  const { routeRepository, routeBook } = context.services;
  context.device.screenReader.isEnabled.setState(true);
  await act(() => Promise.all(routes.map((route) => storeRoute(routeRepository, route))));
  await pressControl('Route book');
  return { ...context, readRoute: () => routeBook.readRoute('route-1') };
}

async function openRouteDetail(routes?) {
  const context = await openRouteBook(routes);
  await pressControl(/^Central Library,/);
  await screen.findByText('Steps and hazards');
  return context;
}

test('a route is one screen-reader element with its actions', async () => {
  await openRouteBook();

  const row = screen.getByLabelText('Central Library, 250 metres, 1 hazard, Not walked yet');

  expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Walk',
    'Rename',
    'Delete',
  ]);
});

test('a long Route book renders only its first rows', async () => {
  await openRouteBook(
    Array.from({ length: 40 }, (_, index) => buildRoute({ id: `route-${index}` })),
  );

  expect(screen.getAllByLabelText('Rename Central Library').length).toBeLessThan(40);
});

test('the unsynced mark shows only when signed in', async () => {
  const { services } = await openRouteBook();
  expect(screen.queryByText(/Not synced yet/)).toBeNull();

  act(() => services.routeRepository.setOwner('user-1'));

  expect(screen.getByText(/Not synced yet/)).toBeOnTheScreen();
});

test('a name of 61 characters is refused, and the error is shown and spoken', async () => {
  const { device, readRoute } = await openRouteBook();
  const errorText = 'The name is too long. Use 60 characters or fewer.';
  await pressControl('Rename Central Library');

  fireEvent.changeText(screen.getByLabelText('Route name'), 'a'.repeat(61));
  await pressControl('Save');

  expect(screen.getByText(errorText)).toBeOnTheScreen();
  expect(device.screenReader.announcements).toEqual([errorText, errorText]);
  expect((await readRoute()).name).toBe('Central Library');
});

test('a rename that cannot be stored keeps the typed name for another try', async () => {
  const { device, readRoute } = await openRouteBook();
  await pressControl('Rename Central Library');
  fireEvent.changeText(screen.getByLabelText('Route name'), 'Library');
  device.storage.isFull = true;
  await pressControl('Save');
  await screen.findByText(/could not be saved/);

  device.storage.isFull = false;
  await pressControl('Save');

  expect((await readRoute()).name).toBe('Library');
});

test('cancelling a deletion keeps the route', async () => {
  const { readRoute } = await openRouteBook();

  await pressControl('Delete Central Library');
  await pressControl('Cancel');

  expect(await readRoute()).not.toBeNull();
});

test('Route detail lists a hazard between the steps around it', async () => {
  await openRouteDetail();

  const labels = screen
    .getAllByLabelText(/^(Head|Hazard:|Turn)/)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

  expect(labels.map((label) => label.split(',')[0])).toEqual([
    'Head north on Mill Street',
    'Hazard: Construction',
    'Turn right onto Abbey Lane',
  ]);
});

test('a long Route detail renders only its first rows', async () => {
  const hazards = Array.from({ length: 200 }, (_, index) => buildHazard({ id: `hazard-${index}` }));
  await openRouteDetail([buildRoute({ hazards })]);
  expect(screen.getAllByLabelText('Edit Construction').length).toBeLessThan(50);
});

test('a helper adds a hazard 10 m after a step without walking', async () => {
  const { readRoute } = await openRouteDetail();

  await pressControl('Add hazard');
  await pressControl('Next step');
  await pressControl('Ahead 10 m');
  await pressControl('Railing gap');
  await pressControl('Save hazard');

  const [, hazard] = (await readRoute()).hazards;
  expect(hazard.type).toBe('railingGap');
  expect(getDistanceM(hazard, toCoordinate([10, 100]))).toBeLessThan(0.1);
});

test('an edited note shows in Route detail', async () => {
  await openRouteDetail();

  await pressControl('Edit Construction');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Open trench');
  await pressControl('Save hazard');

  expect(screen.getByLabelText('Hazard: Construction, Open trench')).toBeOnTheScreen();
});

test('closing a changed hazard form asks before it drops the text', async () => {
  const { readRoute } = await openRouteDetail();
  await pressControl('Edit Construction');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Open trench');

  await pressControl('Close');
  await pressControl('Discard');

  expect(screen.queryByLabelText('Note (optional)')).toBeNull();
  expect((await readRoute()).hazards[0].note).toBe('Barrier');
});

test('a resolved hazard can be reopened', async () => {
  const { readRoute } = await openRouteDetail();
  await pressControl('Resolve Construction');
  expect((await readRoute()).hazards[0].status).toBe('resolved');

  await pressControl('Reopen Construction');

  expect((await readRoute()).hazards[0].status).toBe('active');
});

test('a deleted hazard leaves Route detail', async () => {
  await openRouteDetail();

  await pressControl('Delete Construction');
  await pressControl('Delete hazard');

  await screen.findByText('Hazard deleted.');
  expect(screen.queryByText('Barrier')).toBeNull();
});

test('deleting from Route detail returns to the Route book', async () => {
  await openRouteDetail();

  await pressControl('Delete Central Library');
  await pressControl('Delete route');

  expect(await screen.findByText('No saved routes yet')).toBeOnTheScreen();
});
