import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Footer } from '../../components/common/Footer';
import { StackScreen } from '../../components/common/StackScreen';
import { Text } from '../../components/common/Text';
import { BrandList } from '../../components/setup/BrandList';
import { OnboardingScreen } from '../../components/setup/OnboardingScreen';
import { useCollection } from '../../hooks/useCollection';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';

export function BrandsScreen({ navigation }: ScreenProps<'Brands'>): ReactElement {
  const { t } = useTranslation();
  const { onboardingDone } = useSettings();
  const updateSettings = useUpdateSettings();
  const { ownedCount } = useCollection();
  const finishLabel =
    ownedCount > 0 ? t('setup.finishWith', { count: ownedCount }) : t('setup.finishEmpty');

  if (onboardingDone) {
    return (
      <StackScreen title={t('markers.addMarkers')}>
        <BrandList />
        <Footer>
          <Button
            flex={1}
            label={ownedCount > 0 ? finishLabel : t('common.done')}
            onPress={navigation.goBack}
          />
        </Footer>
      </StackScreen>
    );
  }
  return (
    <OnboardingScreen stepNumber={ownedCount > 0 ? 3 : 2}>
      <Text role="heading" variant="title" paddingHorizontal="l" paddingBottom="m">
        {t('setup.brandsTitle')}
      </Text>
      <BrandList />
      <Footer>
        <Button
          flex={1}
          variant={ownedCount > 0 ? 'primary' : 'secondary'}
          label={finishLabel}
          onPress={() => updateSettings({ onboardingDone: true })}
        />
      </Footer>
    </OnboardingScreen>
  );
}
