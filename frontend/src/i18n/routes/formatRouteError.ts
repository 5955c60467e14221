import { RouteError, type RouteErrorCode } from '@/domain/routes/routeError';
import { MAX_HAZARD_COUNT } from '@/domain/routes/savedRoute';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/routes/userText';
import type { Formatter } from '@/i18n/formatter';

const LIMITS = {
  nameLimit: MAX_NAME_LENGTH,
  noteLimit: MAX_NOTE_LENGTH,
  hazardLimit: MAX_HAZARD_COUNT,
};

export function formatErrorCode({ t }: Formatter, code: RouteErrorCode): string {
  return t(`routes.errors.${code}`, LIMITS);
}

/** Returns the text for a refused change; any other `error` is a storage failure. */
export function formatRouteError(formatter: Formatter, error: unknown): string {
  if (error instanceof RouteError) return formatErrorCode(formatter, error.code);
  return formatter.t('common.saveFailed');
}
