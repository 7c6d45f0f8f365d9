// Hermes has no Intl.PluralRules, which i18next needs to choose plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../../domain/entities/settings';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { pt } from './locales/pt';

export const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  de: { translation: de },
  fr: { translation: fr },
  pt: { translation: pt },
  it: { translation: it },
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // Interpolated values are rendered as text, so HTML escaping would corrupt them.
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
