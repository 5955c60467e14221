import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePlaces } from '@dev/fakePlaces';
import { readExactFix } from '@dev/simulation/gpsError';
import { createSimulatedDevice, rejectRequest } from '@dev/simulation/createSimulatedDevice';
import { buildPlan, ORIGIN, ROUTE_L } from '@test/support/buildPlan';
import { pressLabel } from '@test/support/pressLabel';
import { renderApp } from '@test/support/renderApp';

const PLAN = buildPlan(ROUTE_L, {
  crossings: [{ offsetM: 40 }, { offsetM: 140, hasAcousticSignal: null }],
});

function emitOriginFix({ location, clock }) {
  const fix = readExactFix({ ...ORIGIN, headingDeg: 0, speedMps: 0 }, clock.getNowMs());
  act(() => location.emitFix(fix));
}

async function searchPlaces(query, httpAdapter = createFakePlaces(PLAN)) {
  const context = await renderApp(createSimulatedDevice({ httpAdapter }));
  emitOriginFix(context.device);
  fireEvent.press(screen.getByRole('button', { name: 'Search for a place or address' }));
  fireEvent.changeText(screen.getByLabelText('Place or address'), query);
  return context;
}

async function openPreview(httpAdapter?) {
  const context = await searchPlaces('central', httpAdapter);
  fireEvent.press(await screen.findByRole('button', { name: /^Central Library/ }));
  return context;
}

test('a result reads as one sentence with its distance', async () => {
  await searchPlaces(' central ');

  expect(
    await screen.findByLabelText('Central Library, 340 metres, Library, 12 Market Street'),
  ).toBeOnTheScreen();
});

test('a query past the limit is refused with its cause', async () => {
  await searchPlaces('a'.repeat(201));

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
  const pager = await screen.findByRole('adjustable');

  fireEvent(pager, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(pager).toHaveAccessibilityValue({ text: /^Cross Market Street.+Step 2 of 5$/s });
});

test('the step pager has the role that VoiceOver treats as adjustable', async () => {
  await openPreview();
  const { props } = await screen.findByRole('adjustable');
  expect([props.role, props.accessibilityRole]).toEqual([undefined, 'adjustable']);
});

test('the step pager stays when a new plan has fewer steps', async () => {
  let plan = PLAN;
  const { device } = await openPreview((config) => createFakePlaces(plan)(config));
  for (let pressCount = 0; pressCount < 4; pressCount++) await pressLabel('Next');

  plan = buildPlan(ROUTE_L);
  act(() => device.location.emitUnavailable());
  emitOriginFix(device);

  expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
});

test('a failed search can be answered by voice', async () => {
  await searchPlaces('central', rejectRequest);
  await screen.findByText('Search needs a connection; open a saved route instead');
  expect(screen.getByLabelText('Voice command')).toBeOnTheScreen();
});

test('a destination without a path is explained', async () => {
  await openPreview(createFakePlaces());

  expect(await screen.findByText('No walking route found')).toBeOnTheScreen();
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
