import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { AiModeControls } from './AiModeControls';
import { DisclosureSheet } from './DisclosureSheet';

export function AiSection(): ReactElement {
  const { t } = useTranslation();
  const { aiEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  function toggleAi(isOn: boolean): void {
    if (isOn) {
      setIsDisclosureOpen(true);
    } else {
      updateSettings({ aiEnabled: false });
    }
  }

  function enableAi(): void {
    setIsDisclosureOpen(false);
    updateSettings({ aiEnabled: true });
  }

  return (
    <Section title={t('ai.title')}>
      <RowGroup>
        <SwitchRow
          title={t('ai.switch.label')}
          subtitle={t(aiEnabled ? 'ai.switch.onHint' : 'ai.switch.offHint')}
          isOn={aiEnabled}
          onChange={toggleAi}
        />
        {aiEnabled && (
          <ListRow
            icon={ShieldCheck}
            title={t('ai.disclosure.title')}
            onPress={() => setIsDisclosureOpen(true)}
          />
        )}
      </RowGroup>
      {aiEnabled && <AiModeControls />}
      {isDisclosureOpen && (
        <DisclosureSheet
          onConsent={aiEnabled ? undefined : enableAi}
          onClose={() => setIsDisclosureOpen(false)}
        />
      )}
    </Section>
  );
}
