import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiSection } from '../../components/ai/AiSection';
import { BackupSection } from '../../components/backup/BackupSection';
import { EraseDataRow } from '../../components/backup/EraseDataRow';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { StackScreen } from '../../components/common/StackScreen';
import { AppearanceControls } from '../../components/settings/AppearanceControls';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.title')}>
      <ScrollContent gap="xl">
        <Section title={t('settings.appearance')}>
          <AppearanceControls />
        </Section>
        <BackupSection />
        <AiSection />
        <Section title={t('settings.about.title')}>
          <Card>
            <ListRow
              icon={Info}
              title={t('settings.about.row')}
              subtitle={t('settings.about.rowHint')}
              onPress={() => navigation.navigate('About')}
            />
          </Card>
        </Section>
        <Card>
          <EraseDataRow />
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
