import { getCompassPoint } from '@/domain/geo/compass';
import { type ObjectGroup, summarizeObservation } from '@/domain/scene/summarizeObservation';
import type { Formatter } from '@/i18n/formatter';
import type { FrameResult } from '@/services/scene/describeFrame';
import type { SurroundingsReport } from '@/services/scene/surroundings';

/** A camera's distance estimate is too coarse to say beyond this. */
const MAX_STATED_DISTANCE_M = 5;

export function formatHeading({ t }: Formatter, headingDeg: number | null): string {
  if (headingDeg === null) return t('scene.headingUnknown');
  return t(`common.facing.${getCompassPoint(headingDeg)}`);
}

export function formatSpokenSurroundings(formatter: Formatter, report: SurroundingsReport): string {
  const { t, formatSpokenDistance } = formatter;
  const { streetName, headingDeg, landmarks, missing } = report;
  const sentences = [
    streetName ? t('scene.street', { streetName }) : t('scene.streetUnknown'),
    t('scene.sentence', { text: formatHeading(formatter, headingDeg) }),
    ...landmarks.map(({ name, distanceM, side }) =>
      t(`scene.spokenLandmark.${side}`, { name, distance: formatSpokenDistance(distanceM) }),
    ),
  ];
  if (missing === 'location') return [t('scene.missing.location'), ...sentences.slice(1)].join(' ');
  return [...sentences, ...(missing ? [t('scene.missing.map')] : [])].join(' ');
}

function formatGroup({ t, formatSpokenDistance }: Formatter, group: ObjectGroup): string {
  const { label, side, count, nearestM } = group;
  const objects = t(`perception.objectCount.${label}`, { count });
  if (nearestM > MAX_STATED_DISTANCE_M) return t(`scene.objects.${side}`, { objects });
  return t(`scene.nearObjects.${side}`, { objects, distance: formatSpokenDistance(nearestM) });
}

/** The one place where a frame becomes sentences, for the cloud and the local source alike. */
export function formatFrame(formatter: Formatter, result: FrameResult): string {
  const { t } = formatter;
  if ('failure' in result) return t(`scene.failure.${result.failure}`);
  const { groups, areas } = summarizeObservation(result.observation);
  return [
    // The detector misses objects, so an empty frame must not sound like a clear path.
    ...(groups.length > 0
      ? groups.map((group) => formatGroup(formatter, group))
      : [t('scene.noObjects')]),
    ...areas.map(({ surface, side }) => t(`scene.surface.${surface}.${side}`)),
    result.caption,
  ]
    .join(' ')
    .trim();
}
