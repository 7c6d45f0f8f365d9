import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Language,
  LANGUAGES,
  type Settings,
  THEME_PREFERENCES,
} from '../../../domain/entities/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { type Option, OptionSheet } from '../common/OptionSheet';
import { SegmentedControl } from '../common/SegmentedControl';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  pt: 'Português',
  it: 'Italiano',
};

export function AppearanceControls(): ReactElement {
  const { t, i18n } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const languageOptions: Option<Settings['language']>[] = [
    { value: 'system', label: t('settings.systemLanguage') },
    ...LANGUAGES.map(language => ({ value: language, label: LANGUAGE_NAMES[language] })),
  ];

  return (
    <Box gap="m">
      <Card>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          value={LANGUAGE_NAMES[i18n.language as Language]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      </Card>
      <SegmentedControl
        label={t('settings.theme')}
        values={THEME_PREFERENCES}
        selectedValue={settings.theme}
        getLabel={theme => t(`settings.themes.${theme}`)}
        onSelect={theme => updateSettings({ theme })}
      />
      {isLanguageSheetOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={languageOptions}
          selectedValue={settings.language}
          onSelect={language => updateSettings({ language })}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </Box>
  );
}
