import { act, fireEvent, screen } from '@testing-library/react-native';

import { readExactFix } from '@dev/simulation/gpsError';
import { buildWalkRequest, toCoordinate } from '@test/support/buildPlan';
import { pressLabel } from '@test/support/pressLabel';
import { renderApp } from '@test/support/renderApp';

/** Opens Navigate and walks 60 m north on a route of `routeLengthM`. */
async function renderWalk(routeLengthM = 200) {
  const context = await renderApp();
  const { location, clock } = context.device;
  await act(async () => {
    context.services.navigationSession.startWalk(
      buildWalkRequest([
        [0, 0],
        [0, routeLengthM],
      ]),
    );
    for (let northM = 0; northM <= 60; northM += 1.5) {
      await clock.advance(1000);
      const pose = { ...toCoordinate([0, northM]), headingDeg: 0, speedMps: 1.5 };
      location.emitFix(readExactFix(pose, clock.getNowMs()));
    }
  });
  return context;
}

async function endWalk() {
  await pressLabel('End');
  await pressLabel('End walk');
}

test('End asks before it ends the walk', async () => {
  const { services } = await renderWalk();
  await pressLabel('End');
  expect(screen.getByText('End this walk?')).toBeOnTheScreen();
  expect(services.navigationSession.store.getState().walk).not.toBeNull();
});

test('Done on arrival asks before it drops the recording', async () => {
  const { services } = await renderWalk(55);
  const countRecordings = () => services.walkRecorder.store.getState().recordings.length;

  await pressLabel('Done');
  expect(countRecordings()).toBe(1);
  await pressLabel('Do not save');
  expect(countRecordings()).toBe(0);
});

test('a walk that ends after location was revoked is offered for saving', async () => {
  const { services, device } = await renderWalk();
  device.permissions.statuses.location = 'denied';
  await act(() => services.permissions.refresh());

  await endWalk();

  expect(screen.getByLabelText('Route name')).toBeOnTheScreen();
});

test('a walk that is replaced by another is not offered for saving over it', async () => {
  const { services } = await renderWalk();
  await act(async () => services.navigationSession.startFreeWalk());
  expect(screen.queryByLabelText('Route name')).toBeNull();
});

test('closing Save route asks before it drops a typed name', async () => {
  await renderWalk();
  await endWalk();
  fireEvent.changeText(screen.getByLabelText('Route name'), 'Morning walk');

  await pressLabel('Close');
  await pressLabel('Keep editing');

  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Morning walk');
});

test('saving under a typed name closes Save route without a question', async () => {
  await renderWalk();
  await endWalk();
  fireEvent.changeText(screen.getByLabelText('Route name'), 'Morning walk');

  await pressLabel('Save route');

  expect(await screen.findByLabelText('Walk Morning walk')).toBeOnTheScreen();
});
