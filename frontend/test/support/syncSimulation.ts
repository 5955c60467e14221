import assert from 'node:assert/strict';

import { createRandom } from '@dev/simulation/random';

import { createSignedInPhone } from './syncPhone';

const CLOCK_SKEWS_MS = [0, 0, 3000, -3000, 86_400_000, -86_400_000];
const FAULTS = [null, null, null, null, 'dropRequest', 'dropResponse'];
const MAX_SETTLING_ROUND_COUNT = 6;
/** The mean number of steps between backups, and between restores. */
const BACKUP_INTERVAL_STEP_COUNT = 40;

function createChoices(seed) {
  const { getUniform } = createRandom(seed);
  const drawInteger = (max) => Math.ceil(getUniform(0, max + 1)) - 1;
  return {
    drawInteger,
    pickItem: (items) => items[drawInteger(Math.max(0, items.length - 1))],
    createUuid: () => `00000000-0000-4000-8000-${String(drawInteger(1e12 - 2)).padStart(12, '0')}`,
  };
}

async function readRecords({ routeRepository }) {
  const routeIds = routeRepository.listSummaries().map(({ id }) => id);
  return Promise.all(routeIds.sort().map(routeRepository.readRecord));
}

/** Returns the possible steps, each repeated by its weight. `history` records what users did. */
function listSteps(phone, history, random, stepIndex) {
  const route = random.pickItem(phone.listRoutes());
  const hazard = random.pickItem(phone.listHazards());
  const label = `Step ${stepIndex}`;
  const { routeBook } = phone;

  async function addHazard() {
    await phone.addHazard(route.id, label);
    const { id } = phone.listHazards().find(({ note }) => note === label);
    history.routeIdsByHazardId.set(id, route.id);
  }

  async function restartDuringSync() {
    void phone.account.syncNow();
    for (let tick = random.drawInteger(200); tick > 0; tick--) await Promise.resolve();
    await phone.restart();
  }

  const deleteRoute = () => routeBook.deleteRoute(route.id).then(history.recordDeletion(route));
  const deleteHazard = () => routeBook.deleteHazard(hazard).then(history.recordDeletion(hazard));
  return [
    [3, async () => history.routeIds.push(await phone.saveRoute(label))],
    [route ? 8 : 0, addHazard],
    [route ? 3 : 0, () => routeBook.renameRoute(route.id, label)],
    [route ? 1 : 0, deleteRoute],
    [hazard ? 4 : 0, () => routeBook.editHazard(hazard, { ...hazard, note: label })],
    [hazard ? 2 : 0, deleteHazard],
    [4, () => phone.account.syncNow()],
    [4, () => phone.setOnline(random.drawInteger(2) === 0)],
    [2, restartDuringSync],
    [2, () => (phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS))],
  ].flatMap(([weight, step]) => Array(weight).fill(step));
}

async function runStep(step) {
  try {
    await step();
  } catch (error) {
    // A background pull can delete the chosen route or hazard just before the edit.
    if (error.name !== 'RouteError') throw error;
  }
}

async function settlePhones(phones) {
  for (const phone of phones) {
    phone.getFault = () => null;
    await phone.setOnline(true);
  }
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round++) {
    for (const phone of phones) await phone.account.syncNow();
  }
}

/**
 * Runs seeded random edits, deletions, clock changes, lost messages, restarts and server restores
 * on three phones, asserts that they converge, and returns the undeleted ids that are missing.
 */
export async function runSyncSimulation(backend, email, seed, stepCount) {
  const random = createChoices(seed);
  const deletedIds = new Set();
  const history = {
    routeIds: [],
    routeIdsByHazardId: new Map(),
    recordDeletion: (item) => () => deletedIds.add(item.id),
  };
  const phones = [];
  while (phones.length < 3) {
    phones.push(await createSignedInPhone(backend, email, { createUuid: random.createUuid }));
  }
  phones.forEach((phone) => (phone.getFault = () => random.pickItem(FAULTS)));

  let restoreBackup;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    // Only the fake backend has backups.
    if (random.drawInteger(BACKUP_INTERVAL_STEP_COUNT) === 0)
      restoreBackup = backend.createBackup?.();
    if (random.drawInteger(BACKUP_INTERVAL_STEP_COUNT) === 0) restoreBackup?.();
    await runStep(random.pickItem(listSteps(random.pickItem(phones), history, random, stepIndex)));
    if (random.drawInteger(1)) await backend.clock.advance(random.drawInteger(3000));
  }
  await settlePhones(phones);
  const newPhone = await createSignedInPhone(backend, email);
  const serverRecords = await readRecords(newPhone);
  const recordsByPhone = await Promise.all(phones.map(readRecords));
  [...phones, newPhone].forEach((phone) => phone.kill());

  recordsByPhone.forEach((records) => assert.deepEqual(records, serverRecords));
  const expectedHazardIds = [...history.routeIdsByHazardId]
    .filter((ids) => !ids.some((id) => deletedIds.has(id)))
    .map(([hazardId]) => hazardId);
  const expectedIds = [
    ...history.routeIds.filter((id) => !deletedIds.has(id)),
    ...expectedHazardIds,
  ];
  const liveIds = [...newPhone.listRoutes(), ...newPhone.listHazards()].map(({ id }) => id);
  return {
    lostIds: expectedIds.filter((id) => !liveIds.includes(id)),
    expectedHazardCount: expectedHazardIds.length,
  };
}
