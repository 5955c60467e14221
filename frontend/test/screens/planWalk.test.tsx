import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePlaces } from '@dev/fakePlaces';
import { readExactFix } from '@dev/simulation/gpsError';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { buildPlan, ORIGIN, ROUTE_L } from '@test/support/buildPlan';
import { pressLabel } from '@test/support/pressLabel';
import { renderApp } from '@test/support/renderApp';

const PLAN = buildPlan(ROUTE_L, {
  crossings: [{ offsetM: 40 }, { offsetM: 140, hasAcousticSignal: null }],
});

async function search(query, httpAdapter = createFakePlaces(PLAN)) {
  const context = await renderApp(createSimulatedDevice({ httpAdapter }));
  const { location, clock } = context.device;
  act(() =>
    location.emitFix(readExactFix({ ...ORIGIN, headingDeg: 0, speedMps: 0 }, clock.getNowMs())),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Search for a place or address' }));
  fireEvent.changeText(screen.getByLabelText('Place or address'), query);
  return context;
}

async function openPreview(httpAdapter?) {
  const context = await search('central', httpAdapter);
  fireEvent.press(await screen.findByRole('button', { name: /^Central Library/ }));
  return context;
}

test('a result reads as one sentence with its distance', async () => {
  await search(' central ');

  expect(
    await screen.findByLabelText('Central Library, 340 metres, Library, 12 Market Street'),
  ).toBeOnTheScreen();
});

test('a query past the limit is refused with its cause', async () => {
  await search('a'.repeat(201));

  expect(await screen.findByText(/Use 200 characters or fewer/)).toBeOnTheScreen();
});

test('the preview speaks the crossings and how many have sound', async () => {
  const { device, getSpokenTexts } = await openPreview();
  await screen.findByRole('button', { name: 'Start' });

  await act(() => device.clock.advance(20_000));

  expect(getSpokenTexts().join(' ')).toContain('2 crossings, 1 with sound');
});

test("the screen reader's adjust gesture moves one step", async () => {
  await openPreview();
  const pager = await screen.findByRole('slider');

  fireEvent(pager, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(pager).toHaveAccessibilityValue({ text: /^Cross Market Street.+Step 2 of 5$/s });
});

test('a destination without a path is explained', async () => {
  await openPreview(createFakePlaces());

  expect(await screen.findByText('No walking route found')).toBeOnTheScreen();
});

test('End asks before it ends the walk', async () => {
  const { services } = await openPreview();
  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));

  fireEvent.press(await screen.findByRole('button', { name: 'End' }));

  expect(screen.getByText('End this walk?')).toBeOnTheScreen();
  expect(services.navigationSession.store.getState().walk).not.toBeNull();
});

test('with location denied, Home offers Free walk and no search', async () => {
  const device = createSimulatedDevice();
  device.permissions.statuses.location = 'blocked';

  await renderApp(device);

  expect(screen.getByRole('button', { name: /^Free walk/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Search for a place or address' })).toBeNull();
});

test('Start asks before it replaces a walk in progress', async () => {
  await openPreview();
  await pressLabel('Start');
  await pressLabel('Go to Home; the walk goes on');
  await pressLabel('Search for a place or address');
  fireEvent.changeText(screen.getByLabelText('Place or address'), 'café');
  await pressLabel(/^Library Café/);

  await pressLabel('Start');

  expect(screen.getByText('End your current walk?')).toBeOnTheScreen();
});
