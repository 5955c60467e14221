import type { RouteStep } from '@/domain/guidance/routePlan';
import { createI18n } from '@/i18n/createI18n';
import { createFormatter } from '@/i18n/formatter';
import { formatStep } from '@/i18n/guidance/formatStep';
import { buildPlan, type PlanOptions, ROUTE_L } from '@test/support/buildPlan';

async function formatSecondStep(options: PlanOptions) {
  const formatter = createFormatter(await createI18n('en'), 'en', 'meters', true);
  return formatStep(formatter, buildPlan(ROUTE_L, options), 1);
}

test.each<[Partial<RouteStep>, string, string]>([
  [{}, 'Turn right onto Abbey Lane', 'Continue for 100 metres.'],
  [
    { streetName: null, nextStreetName: 'Park Row' },
    'Turn right',
    'Follow the footpath for 100 metres. It leads to Park Row.',
  ],
  [
    { followsCenterLine: true },
    'Turn right onto Abbey Lane',
    'You may need to cross. Continue for 100 metres.',
  ],
  [{ forkBranch: 'middle' }, 'Take the middle branch onto Abbey Lane', 'Continue for 100 metres.'],
  [{ maneuver: 'stairs', stairsDirection: 'up' }, 'Take the stairs up', 'Continue for 100 metres.'],
  [
    { streetName: '$t(common.back) {{street}}' },
    'Turn right onto $t(common.back) {{street}}',
    'Continue for 100 metres.',
  ],
])('a step with %j is listed as "%s"', async (fields, instruction, detail) => {
  expect(await formatSecondStep({ steps: { 1: fields } })).toEqual({ instruction, detail });
});

test('a crossing lists everything that is mapped there', async () => {
  const crossing = { offsetM: 50, hasTactilePaving: true, secondStageDirection: 'left' as const };
  expect(await formatSecondStep({ crossings: [crossing] })).toEqual({
    instruction: 'Cross Market Street',
    detail: 'Lights with sound. Tactile paving. Go left at the island.',
  });
});
