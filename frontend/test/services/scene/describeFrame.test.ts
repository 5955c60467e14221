import { describeFrame } from '@/services/scene/describeFrame';
import { createSimulatedClock } from '@dev/simulation/simulatedClock';
import { createFakeSceneDescriber } from '@test/fakes/fakeSceneDescriber';

async function runDescription({
  cloud = {},
  local = {},
  source = 'cloud',
  isOnline = true,
  isReady = true,
}) {
  const clock = createSimulatedClock(0);
  const cloudDescriber = createFakeSceneDescriber(clock, { caption: 'cloud', ...cloud });
  const localDescriber = createFakeSceneDescriber(clock, { caption: 'local', ...local });
  const pendingResult = describeFrame({
    cloudDescriber,
    localDescriber,
    source,
    isOnline,
    isLocalModelReady: () => isReady,
    clock,
    signal: new AbortController().signal,
  }).then((result) => ({ ...result, elapsedMs: clock.getNowMs() }));
  await clock.advance(60_000);
  return { ...(await pendingResult), cloudSignals: cloudDescriber.signals };
}

test('a cloud answer just inside 8 s is used', async () => {
  expect(await runDescription({ cloud: { delayMs: 7999 } })).toMatchObject({ caption: 'cloud' });
});

test('after 8 s the cloud request is aborted and the local model answers', async () => {
  const result = await runDescription({ cloud: { delayMs: 30_000 } });

  expect(result).toMatchObject({ caption: 'local', elapsedMs: 8000 });
  expect(result.cloudSignals[0].aborted).toBe(true);
});

test('a cloud timeout without the local model is reported as offline', async () => {
  const result = await runDescription({ cloud: { delayMs: 30_000 }, isReady: false });

  expect(result).toMatchObject({ failure: 'offline', elapsedMs: 8000 });
});

test('a cloud error falls back at once', async () => {
  const result = await runDescription({ cloud: { error: new Error('HTTP 503') } });

  expect(result).toMatchObject({ caption: 'local', elapsedMs: 0 });
});

test('offline, the local model answers and the cloud is not tried', async () => {
  expect(await runDescription({ isOnline: false })).toMatchObject({
    caption: 'local',
    cloudSignals: [],
  });
});

test('the local source sends no photo, even when its model is missing', async () => {
  const result = await runDescription({ source: 'local', isReady: false });

  expect(result).toMatchObject({ failure: 'modelMissing', cloudSignals: [] });
});

test('a missing camera is reported as such', async () => {
  expect(await runDescription({ cloud: { hasFrame: false } })).toMatchObject({
    failure: 'noCamera',
  });
});

test('a local model that hangs is reported after 8 s', async () => {
  const result = await runDescription({ source: 'local', local: { delayMs: 30_000 } });

  expect(result).toMatchObject({ failure: 'modelFailed', elapsedMs: 8000 });
});
