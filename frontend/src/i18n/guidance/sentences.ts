import type { Formatter } from '@/i18n/formatter';

/** Clauses are stored in lower case, because most of them can also follow a comma. */
export function capitalize({ language }: Formatter, text: string): string {
  return text.charAt(0).toLocaleUpperCase(language) + text.slice(1);
}

export function joinSentences(sentences: (string | null | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
