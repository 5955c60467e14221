import { SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';
import { startApp } from '@test/faults/faultSupport';

async function revokeDuringWalk(permission) {
  const app = await startApp();
  app.startNewWalk();
  await app.walk('0,0 0,60');
  await app.revokePermission(permission);
  return app;
}

describe('when the camera is revoked mid-walk', () => {
  test('the walker is told, and the camera stops', async () => {
    const app = await revokeDuringWalk('camera');

    await app.walk('0,60 0,70');

    expect(app.getSpokenText()).toContain('Obstacle detection unavailable.');
    expect(app.device.frameSource.getListener()).toBeNull();
  });

  test('guidance continues to the arrival', async () => {
    const app = await revokeDuringWalk('camera');

    await app.walk('0,60 0,100 150,100');

    expect(app.getWalk().status).toBe('arrived');
  });
});

describe('when location is revoked mid-walk', () => {
  test('obstacles are still announced', async () => {
    const app = await revokeDuringWalk('location');
    await app.device.clock.advance(10_000);

    app.device.frameSource.scene.setState({ objects: [SCRIPTED_OBJECTS.bicycle] });
    await app.device.clock.advance(5000);

    expect(app.getSpokenText()).toContain('Bicycle');
  });

  test('no hazard can be marked at the outdated position', async () => {
    const app = await revokeDuringWalk('location');

    expect(app.hazardMarker.createMark()).toBeNull();
  });

  test('ending the walk offers to save what was recorded', async () => {
    const app = await revokeDuringWalk('location');
    const walkId = app.getWalk().id;

    app.navigationSession.endWalk();

    expect(app.walkRecorder.store.getState().promptedId).toBe(walkId);
  });

  test('the saved route keeps the corner and the crossing that were passed without location', async () => {
    const app = await revokeDuringWalk('location');
    await app.walk('0,60 0,100 90,100');
    await app.permissions.request('location');
    await app.walk('90,100 150,100');

    await app.walkRecorder.save(app.listRecordings()[0], 'Library');

    expect(await app.routeBook.readRoute(app.getWalk().id)).toMatchObject({
      lengthM: expect.closeTo(250, 0),
      crossings: [{ streetName: 'Market Street' }],
    });
  });
});
