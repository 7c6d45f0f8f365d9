import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RestoreRow } from '../../components/backup/RestoreRow';
import { Box } from '../../components/common/Box';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Footer } from '../../components/common/Footer';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Text } from '../../components/common/Text';
import { Wordmark } from '../../components/common/Wordmark';
import { AppearanceControls } from '../../components/settings/AppearanceControls';
import { MarkerLineupIllustration } from '../../components/setup/MarkerLineupIllustration';
import { OnboardingScreen } from '../../components/setup/OnboardingScreen';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import type { ScreenProps } from '../../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const isRow = useIsPhoneLandscape();
  const columnFlex = isRow ? 1 : undefined;
  return (
    <OnboardingScreen stepNumber={1}>
      <ScrollContent
        flexDirection={isRow ? 'row' : 'column'}
        justifyContent="center"
        columnGap="xxl"
      >
        <Box flex={columnFlex} flexGrow={1} justifyContent="center" gap="l">
          <Box aria-hidden flexGrow={1} maxHeight={320}>
            <Box style={StyleSheet.absoluteFill}>
              <MarkerLineupIllustration />
            </Box>
          </Box>
          <Wordmark />
          <Text variant="bodyMuted" fontSize={17} lineHeight={25}>
            {t('setup.tagline')}
          </Text>
        </Box>
        <Box flex={columnFlex} justifyContent="center" gap="l">
          <AppearanceControls />
          <Card>
            <RestoreRow />
          </Card>
        </Box>
      </ScrollContent>
      <Footer>
        <Button flex={1} label={t('setup.start')} onPress={() => navigation.navigate('Brands')} />
      </Footer>
    </OnboardingScreen>
  );
}
