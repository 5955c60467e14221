import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

import { RouteError } from '@/domain/routes/routeError';

/** Limits count graphemes, so that an emoji or an accented letter is one character. */
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

/** Composes accents and turns each run of whitespace or control characters into one space. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

export function parseRouteName(text: string): string {
  const length = countCharacters(text);
  if (length === 0) throw new RouteError('nameEmpty', 'Route name is empty');
  if (length > MAX_NAME_LENGTH) {
    throw new RouteError('nameTooLong', `Name has ${length} graphemes; limit ${MAX_NAME_LENGTH}`);
  }
  return normalizeText(text);
}

export function parseHazardNote(text: string): string | null {
  const length = countCharacters(text);
  if (length > MAX_NOTE_LENGTH) {
    throw new RouteError('noteTooLong', `Note has ${length} graphemes; limit ${MAX_NOTE_LENGTH}`);
  }
  return length === 0 ? null : normalizeText(text);
}

/** Shortens a name that the user did not type, such as that of a place, to the limit. */
export function truncateRouteName(text: string): string {
  return collectGraphemes(normalizeText(text)).slice(0, MAX_NAME_LENGTH).join('').trim();
}
