import type { ConfirmedLight } from '@/domain/perception/lightState';
import { getSide } from '@/domain/perception/obstacleAlerts';
import type { Sighting } from '@/domain/perception/types';
import type { Settings } from '@/domain/settings/settings';
import type { Formatter } from '@/i18n/formatter';

export function formatObjectName({ t }: Formatter, { label, heightBand }: Sighting): string {
  return heightBand === 'ground'
    ? t(`perception.objectName.${label}`)
    : t(`perception.hangingName.${heightBand}`);
}

export function formatSighting(
  formatter: Formatter,
  sighting: Sighting,
  verbosity: Settings['verbosity'],
): string {
  const name = formatObjectName(formatter, sighting);
  const side = getSide(sighting.bearingDeg);
  if (verbosity === 'brief' || sighting.distanceM === null) {
    return formatter.t(`perception.object.${side}`, { name });
  }
  const distance = formatter.formatSpokenDistance(sighting.distanceM);
  return formatter.t(`perception.objectAtDistance.${side}`, { name, distance });
}

export function formatLight(
  { t, formatSpokenDistance }: Formatter,
  light: ConfirmedLight | null,
): string {
  if (!light) return t('perception.light.unknown');
  const distance = formatSpokenDistance(light.distanceM);
  if (light.state === 'red') return t('perception.light.red', { distance });
  return t(`perception.light.${light.isSeenToChange ? 'changedToGreen' : 'alreadyGreen'}`, {
    distance,
  });
}
