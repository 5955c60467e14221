import { EMAIL, createTestBackend } from '@test/support/syncPhone';
import { runSyncSimulation } from '@test/support/syncSimulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.each(SEEDS)('three phones converge and lose no hazard (seed %i)', async (seed) => {
  const result = await runSyncSimulation(createTestBackend(), EMAIL, seed, 150);

  expect(result.lostIds).toEqual([]);
  expect(result.expectedHazardCount).toBeGreaterThan(0);
});
