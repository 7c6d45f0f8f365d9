import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import appConfig from '../../../../app.json';
import { CATALOG_CREDITS } from '../../../data/catalog/catalogCredits';
import { Box } from '../../components/common/Box';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { StackScreen } from '../../components/common/StackScreen';
import { Text } from '../../components/common/Text';
import { Wordmark } from '../../components/common/Wordmark';

const TOPICS = ['independence', 'accuracy', 'privacy', 'license'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.about.title')}>
      <ScrollContent>
        <Box alignItems="center" paddingVertical="l" gap="xs">
          <Wordmark />
          <Text variant="caption">
            {t('settings.about.version', { version: appConfig.expo.version })}
          </Text>
        </Box>
        <RowGroup>
          {TOPICS.map(topic => (
            <Box key={topic} padding="m" gap="xs">
              <Text role="heading" variant="bodyStrong">
                {t(`settings.about.${topic}.title`)}
              </Text>
              <Text variant="bodyMuted">{t(`settings.about.${topic}.body`)}</Text>
            </Box>
          ))}
        </RowGroup>
        <Section title={t('settings.about.credits.title')}>
          <Text variant="bodyMuted">{t('settings.about.credits.body')}</Text>
          <RowGroup>
            {CATALOG_CREDITS.map(({ brandNames, sources }) => (
              <Box key={brandNames} padding="m" gap="xxs">
                <Text variant="labelStrong">{brandNames}</Text>
                <Text variant="caption" selectable>
                  {sources}
                </Text>
              </Box>
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
