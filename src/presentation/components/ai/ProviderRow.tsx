import Cloud from 'lucide-react-native/icons/cloud';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AI_PROVIDERS } from '../../../domain/entities/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { PROVIDER_DETAILS } from './providers';

export function ProviderRow(): ReactElement {
  const { t } = useTranslation();
  const { aiProvider } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Cloud}
        title={t('ai.provider')}
        value={PROVIDER_DETAILS[aiProvider].name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('ai.provider')}
          options={AI_PROVIDERS.map(provider => ({
            value: provider,
            label: PROVIDER_DETAILS[provider].name,
            description: t(`ai.providerHints.${provider}`),
          }))}
          selectedValue={aiProvider}
          onSelect={provider => updateSettings({ aiProvider: provider })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
