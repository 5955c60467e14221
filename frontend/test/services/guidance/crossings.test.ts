import { moveCoordinate } from '@/domain/geo/geodesy';
import { type GpsReceiver, readExactFix } from '@dev/simulation/gpsError';
import { buildWalkRequest, type MeterPoint, ROUTE_L, toCoordinate } from '@test/support/buildPlan';
import { startTestWalk } from '@test/support/startTestWalk';
import { createPath, standAt, walkPath } from '@test/support/walkPath';

const straightRequest = buildWalkRequest(createPath([0, 0], [0, 300]), {
  crossings: [{ offsetM: 100 }],
});

test('a crossing is announced 25 m before its kerb, with what is mapped there', async () => {
  const { device, getTexts } = await startTestWalk(straightRequest);
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts('crossing')).toEqual(['Crossing Market Street in 25 metres. Lights with sound.']);
});

test('what is not mapped at a crossing is not called absent', async () => {
  const crossings = [{ offsetM: 100, streetName: null, controlType: null }];
  const { device, getTexts } = await startTestWalk(
    buildWalkRequest(createPath([0, 0], [0, 300]), { crossings }),
  );
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts('crossing')).toEqual(['Road crossing in 25 metres.']);
});

test.each([
  [70, undefined],
  [80, 'approaching'],
  [96, 'crossing'],
  [108, 'crossing'],
  [115, 'leaving'],
  [122, undefined],
])('at y=%i of a crossing from 100 to 110, crossing mode is %s', async (y, expected) => {
  const { device, getWalk } = await startTestWalk(straightRequest);
  await walkPath(device, createPath([0, 0], [0, y]));
  expect(getWalk().crossingMode?.phase).toBe(expected);
});

test('nothing is said from 5 m before the near kerb to the far kerb', async () => {
  const request = buildWalkRequest(createPath([0, 0], [0, 300]), {
    crossings: [{ offsetM: 100, lengthM: 70 }],
  });
  const { device, getLines, getWalkedM } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 200]));
  const offsetsM = getLines().map(({ endedAtMs }) => getWalkedM(endedAtMs));
  expect(offsetsM.filter((offsetM) => offsetM > 95 && offsetM < 170)).toEqual([]);
});

test('Repeat is answered while crossing', async () => {
  const { device, session, getTexts } = await startTestWalk(straightRequest);
  await walkPath(device, createPath([0, 0], [0, 99]));
  session.repeatInstruction();
  await standAt(device, [0, 99], 2);
  expect(getTexts('repeat')).toEqual([
    'You are at the crossing of Market Street. Lights with sound.',
  ]);
});

test('fixes that drift across the road do not end the wait at the kerb', async () => {
  const { device, getWalk } = await startTestWalk(straightRequest);
  await walkPath(device, createPath([0, 0], [0, 100]));
  const readFix: GpsReceiver = (pose, nowMs) => readExactFix({ ...pose, speedMps: 0 }, nowMs);
  await walkPath(device, createPath([0, 100], [0, 115]), { receiver: readFix });
  expect(getWalk().crossingMode?.phase).toBe('crossing');
});

test('a turn at the far kerb is given before the crossing', async () => {
  const request = buildWalkRequest(ROUTE_L, { crossings: [{ offsetM: 90 }] });
  const { device, getLines, getWalkedM } = await startTestWalk(request);
  await walkPath(device, ROUTE_L);
  const lines = getLines('execute');
  expect(lines).toMatchObject([{ text: 'Cross Market Street, then turn right.' }]);
  expect(getWalkedM(lines[0]!.endedAtMs)).toBeLessThan(85);
});

test('a turn, a crossing and another turn are all given before the kerb', async () => {
  const route = createPath([0, 0], [0, 100], [10, 100], [10, 200]);
  const request = buildWalkRequest(route, { crossings: [{ offsetM: 100 }] });
  const { device, getTexts } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 95]));
  expect(getTexts('crossing', 'execute')).toEqual([
    'In 25 metres, turn right, then cross Market Street. Lights with sound.',
    'In 15 metres, turn right to cross.',
    'After crossing, turn left.',
  ]);
});

test('a second crossing just behind the first is described before the first', async () => {
  const tram = { offsetM: 113, kind: 'tram', controlType: 'unmarked' } as const;
  const request = buildWalkRequest(createPath([0, 0], [0, 300]), {
    crossings: [{ offsetM: 100 }, tram],
  });
  const { device, getTexts } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 95]));
  expect(getTexts('crossing')[1]).toBe(
    'Cross Market Street, then cross the tram tracks. Unmarked.',
  );
});

test('a turn onto a sidewalk is anchored to the kerb', async () => {
  const request = buildWalkRequest(ROUTE_L, { steps: { 1: { pathType: 'sidewalk' } } });
  const { device, getTexts } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts('execute')).toEqual(['In 15 metres, at the kerb, turn right without crossing.']);
});

test('a turn on a centre line warns that the side is unknown', async () => {
  const request = buildWalkRequest(ROUTE_L, { steps: { 1: { followsCenterLine: true } } });
  const { device, getTexts } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts('execute')).toEqual(['Turn right in 15 metres. You may need to cross.']);
});

test('scenario 7: a sidewalk that shifts 3 m at three crosswalks gives no turn', async () => {
  // prettier-ignore
  const route: MeterPoint[] = [
    [0, 0], [0, 100], [3, 100], [3, 200], [0, 200], [0, 300], [3, 300], [3, 400],
  ];
  const steps = { 1: null, 2: null, 3: null, 4: null, 5: null, 6: null };
  const crossings = [{ offsetM: 103 }, { offsetM: 206 }, { offsetM: 309 }];
  const { device, getLines } = await startTestWalk(buildWalkRequest(route, { steps, crossings }));
  await walkPath(device, route);
  const kinds = getLines('crossing', 'execute', 'missedTurn', 'wrongWay').map(({ kind }) => kind);
  expect(kinds).toEqual(['crossing', 'crossing', 'crossing']);
});

test('an intersection that the route does not cross gets one short notice', async () => {
  const intersections = [100, 108].map((y) => ({
    ...toCoordinate([8, y]),
    offsetM: y,
    streetName: 'Park Row',
  }));
  const walk = await startTestWalk(
    buildWalkRequest(createPath([0, 0], [0, 300]), { intersections }),
  );
  await walkPath(walk.device, createPath([0, 0], [0, 150]));
  expect(walk.getTexts('intersection')).toEqual(['Junction with Park Row in 25 metres.']);
});

test('arrival waits for the far kerb of the last crossing', async () => {
  const request = buildWalkRequest(createPath([0, 0], [0, 112]), { crossings: [{ offsetM: 100 }] });
  const { device, getLines, getWalkedM } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 112]));
  await standAt(device, [0, 112], 5);
  expect(getWalkedM(getLines('arrival')[0]!.startedAtMs)).toBeGreaterThan(109);
});

describe('on a route that ends 1 m past a far kerb, as on a traffic island', () => {
  async function walkPastTheEnd() {
    const walk = await startTestWalk(
      buildWalkRequest(createPath([0, 0], [0, 111]), { crossings: [{ offsetM: 100 }] }),
    );
    await walkPath(walk.device, createPath([0, 0], [0, 122]));
    return walk;
  }

  test('arrival is spoken within 2 m of the end', async () => {
    const { getLines, getWalkedM } = await walkPastTheEnd();
    expect(getWalkedM(getLines('arrival')[0]!.startedAtMs)).toBeLessThan(113);
  });

  test('arrival first tells a walker in the road to finish crossing', async () => {
    const { getTexts } = await walkPastTheEnd();
    expect(getTexts('arrival').join(' ')).toMatch(/^If you are crossing, finish first\. You have/);
  });
});

test('arrival is declared when the clock is set back after a crossing', async () => {
  const request = buildWalkRequest(createPath([0, 0], [0, 160]), {
    crossings: [{ offsetM: 100 }],
  });
  const { device, getWalk } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 130]));
  await device.clock.advance(-600_000);
  await walkPath(device, createPath([0, 130], [0, 160]));
  expect(getWalk().status).toBe('arrived');
});

describe('with fixes 6 m ahead of the walker', () => {
  const readFix: GpsReceiver = (pose, nowMs) =>
    readExactFix({ ...pose, ...moveCoordinate(pose, 6, 0) }, nowMs);

  test('arrival is not declared between the kerbs', async () => {
    const request = buildWalkRequest(createPath([0, 0], [0, 118]), {
      crossings: [{ offsetM: 100 }],
    });
    const { device, getLines, getWalkedM } = await startTestWalk(request);
    await walkPath(device, createPath([0, 0], [0, 118]), { receiver: readFix });
    expect(getWalkedM(getLines('arrival')[0]!.startedAtMs)).toBeGreaterThan(110);
  });

  test.each([7, 14])(
    'two turns %i m apart beyond a crossing are not given between the kerbs',
    async (gapM) => {
      const route = createPath([0, 0], [0, 114], [gapM, 114], [gapM, 200]);
      const request = buildWalkRequest(route, { crossings: [{ offsetM: 100 }] });
      const { device, getLines, getWalkedM } = await startTestWalk(request);
      await walkPath(device, route, { receiver: readFix });
      const offsetsM = getLines().map(({ startedAtMs }) => getWalkedM(startedAtMs));
      expect(offsetsM.filter((offsetM) => offsetM > 100 && offsetM < 110)).toEqual([]);
    },
  );
});

test('the loss of GPS is announced at a kerb too', async () => {
  const { device, getTexts } = await startTestWalk(straightRequest);
  await walkPath(device, createPath([0, 0], [0, 99]));
  await device.clock.advance(11_000);
  expect(getTexts('gpsLost')).toHaveLength(1);
});

test('two crossings around a corner and the turn after them are all given before the first kerb', async () => {
  const route = createPath([0, 0], [0, 112], [12, 112], [12, 200]);
  const crossings = [
    { offsetM: 100, lengthM: 12 },
    { offsetM: 112, lengthM: 12, streetName: 'Park Row' },
  ];
  const { device, getLines, getWalkedM } = await startTestWalk(
    buildWalkRequest(route, { crossings }),
  );
  await walkPath(device, createPath([0, 0], [0, 112], [12, 112], [12, 120]));
  const lines = getLines('crossing', 'execute');
  expect(lines.map(({ text }) => text)).toEqual([
    'Crossing Market Street in 25 metres. Lights with sound.',
    'Cross Market Street, then turn right.',
    'After that, cross Park Row. Lights with sound.',
    'After that crossing, turn left.',
  ]);
  expect(getWalkedM(lines.at(-1)!.endedAtMs)).toBeLessThan(95);
});

test('a walker who joins the route between the kerbs hears only the first of the turns beyond', async () => {
  const route = createPath([0, 0], [0, 130], [7, 130], [7, 200]);
  const request = buildWalkRequest(route, { crossings: [{ offsetM: 100, lengthM: 30 }] });
  const { device, getLines } = await startTestWalk(request);
  await walkPath(device, createPath([0, 102], [0, 129]));
  expect(getLines('crossing', 'execute').map(({ stepIndexes }) => stepIndexes)).toEqual([
    [1],
    [1, 2],
  ]);
});

test('a crossing is announced in time when the course never showed the short turn before it', async () => {
  const route = createPath([0, 0], [0, 100], [6, 102], [6, 200]);
  const request = buildWalkRequest(route, { steps: { 2: null }, crossings: [{ offsetM: 122 }] });
  const { device, getTexts } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 85], [6, 114]));
  expect(getTexts('crossing')).toEqual([expect.stringMatching(/^Crossing Market Street in/)]);
});

test('a missed turn at the far kerb is announced at once', async () => {
  const request = buildWalkRequest(ROUTE_L, { crossings: [{ offsetM: 90 }] });
  const { device, getTexts } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 98]));
  await walkPath(device, createPath([0, 108], [0, 111]));
  expect(getTexts('missedTurn')).toHaveLength(1);
});

test('a walk that starts at a kerb still gives its distance and arrival time', async () => {
  const { device, getTexts } = await startTestWalk(
    buildWalkRequest(createPath([0, 0], [0, 300]), { crossings: [{ offsetM: 2 }] }),
  );
  await standAt(device, [0, 0], 20);
  expect(getTexts('depart').join(' ')).toMatch(/300 metres in all, arriving at \d+:\d\d/);
});

test('a crossing on one side of the street only says so', async () => {
  const crossings = [{ offsetM: 100, controlType: null, onlyOnSide: 'left' as const }];
  const { device, getTexts } = await startTestWalk(
    buildWalkRequest(createPath([0, 0], [0, 300]), { crossings }),
  );
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts('crossing')).toEqual([
    'Crossing Market Street in 25 metres. This crossing is only on the left side of the street.',
  ]);
});

test('tracks within a road crossing are announced', async () => {
  const crossings = [{ offsetM: 100, hasTracks: true }];
  const { device, getTexts } = await startTestWalk(
    buildWalkRequest(createPath([0, 0], [0, 300]), { crossings }),
  );
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts('crossing')).toEqual([
    'Crossing Market Street in 25 metres. Lights with sound. With tracks.',
  ]);
});
