import { RouteError } from '@/domain/routes/routeError';
import { MAX_HAZARD_COUNT } from '@/domain/routes/savedRoute';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/routes/userText';
import type { Formatter } from '@/i18n/formatter';

const LIMITS = {
  nameLimit: MAX_NAME_LENGTH,
  noteLimit: MAX_NOTE_LENGTH,
  hazardLimit: MAX_HAZARD_COUNT,
};

/** Returns the text for a refused change; any other `error` is a storage failure. */
export function formatRouteError({ t }: Formatter, error: unknown): string {
  if (error instanceof RouteError) return t(`routes.errors.${error.code}`, LIMITS);
  return t('common.saveFailed');
}
