import { z } from 'zod';

// prettier-ignore
export const LANGUAGES = [
  'en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'pl', 'ru', 'tr', 'ar', 'hi', 'ja', 'zh',
] as const;

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  units: z.enum(['meters', 'feet']),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE).default(1),
  verbosity: z.enum(['brief', 'full']).default('full'),
  spatialAudio: z.boolean().default(true),
  headGestures: z.boolean().default(false),
  describeSource: z.enum(['cloud', 'local']).default('cloud'),
  sensitivity: z.enum(['low', 'normal', 'high']).default('normal'),
  hangingAlerts: z.boolean().default(true),
  noticeAcceptedAt: z.string().nullable().default(null),
  isOnboarded: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = Settings['language'];
export type Units = Settings['units'];

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported of `languageCodes`, else English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

export function createDefaultSettings(languageCodes: string[], units: Units): Settings {
  return settingsSchema.parse({ language: selectLanguage(languageCodes), units });
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
