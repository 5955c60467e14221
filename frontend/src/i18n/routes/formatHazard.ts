import type { Hazard } from '@/domain/routes/savedRoute';
import type { Formatter } from '@/i18n/formatter';

/** GPS is no more exact than this, so no smaller distance is claimed. */
const MIN_SPOKEN_DISTANCE_M = 5;

export function formatHazardAlert(
  { t, formatSpokenDistance }: Formatter,
  { type, note }: Hazard,
  distanceM: number,
): string {
  const distance = formatSpokenDistance(Math.max(distanceM, MIN_SPOKEN_DISTANCE_M));
  const alert = t(`routes.alert.${type}`, { distance });
  // The note is a sentence of its own, in the user's words.
  return note === null ? alert : `${alert} ${note}`;
}
