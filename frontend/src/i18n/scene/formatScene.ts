import type { PlaceCategory } from '@/api/mapApi';
import { getCompassPoint } from '@/domain/geo/compass';
import type { Landmark } from '@/domain/scene/landmarks';
import { type ObjectGroup, summarizeObservation } from '@/domain/scene/summarizeObservation';
import { containsWords, splitWords } from '@/domain/voice/tokens';
import type { Formatter } from '@/i18n/formatter';
import type { FrameResult } from '@/services/scene/describeFrame';
import type { SurroundingsReport } from '@/services/scene/surroundings';

export function formatHeading({ t }: Formatter, headingDeg: number | null): string {
  if (headingDeg === null) return t('scene.headingUnknown');
  return t(`common.facing.${getCompassPoint(headingDeg)}`);
}

export function formatSpokenLandmark(
  { t, formatSpokenDistance }: Formatter,
  { name, category, distanceM, side }: Landmark<PlaceCategory>,
): string {
  const kind = t(`plan.categories.${category}`);
  // The icon tells a sighted user what a place is; most names do not.
  const isSelfExplanatory =
    category === 'other' || containsWords(splitWords(name), splitWords(kind));
  const place = isSelfExplanatory ? name : t('scene.placeWithKind', { name, kind });
  return t(`scene.spokenLandmark.${side}`, {
    name: place,
    distance: formatSpokenDistance(distanceM),
  });
}

export function formatSpokenSurroundings(formatter: Formatter, report: SurroundingsReport): string {
  const { t } = formatter;
  const { streetName, headingDeg, landmarks, missing } = report;
  const endSentence = (text: string): string => t('scene.sentence', { text });
  const heading = endSentence(formatHeading(formatter, headingDeg));
  if (missing === 'location') return `${endSentence(t('scene.missing.location'))} ${heading}`;
  return [
    streetName ? t('scene.street', { streetName }) : endSentence(t('scene.streetUnknown')),
    heading,
    ...landmarks.map((landmark) => formatSpokenLandmark(formatter, landmark)),
    ...(missing ? [endSentence(t('scene.missing.map'))] : []),
  ].join(' ');
}

function formatGroup({ t, formatSpokenDistance }: Formatter, group: ObjectGroup): string {
  const { label, side, count, nearestM } = group;
  const objects = t(`perception.objectCount.${label}`, { count });
  if (nearestM === null) return t(`scene.objects.${side}`, { objects });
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
