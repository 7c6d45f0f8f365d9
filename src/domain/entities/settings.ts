export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const AI_MODES = ['device', 'key'] as const;
export type AiMode = (typeof AI_MODES)[number];

export const AI_PROVIDERS = ['openrouter', 'gemini'] as const;
export type AiProvider = (typeof AI_PROVIDERS)[number];

export const SORT_ORDERS = ['hue', 'code', 'lightness'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface Settings {
  theme: ThemePreference;
  language: Language | 'system';
  aiEnabled: boolean;
  aiMode: AiMode;
  aiProvider: AiProvider;
  /** ISO 8601 timestamp. */
  lastBackupAt?: string;
  onboardingDone: boolean;
  sortOrder: SortOrder;
  isGridDense: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  aiEnabled: false,
  aiMode: 'key',
  aiProvider: 'openrouter',
  onboardingDone: false,
  sortOrder: 'hue',
  isGridDense: false,
};

/** For 'system', returns the first supported language of `deviceLanguageTags` (BCP 47), else English. */
export function resolveLanguage(
  preference: Settings['language'],
  deviceLanguageTags: readonly string[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  const supportedLanguages = deviceLanguageTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return supportedLanguages[0] ?? 'en';
}
