import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { StackScreen } from '../../components/common/StackScreen';
import { BrandBrowser } from '../../components/setup/BrandBrowser';
import { OnboardingScreen } from '../../components/setup/OnboardingScreen';
import { useCollection } from '../../hooks/useCollection';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';

export function BrandsScreen({ navigation }: ScreenProps<'Brands'>): ReactElement {
  const { t } = useTranslation();
  const { onboardingDone } = useSettings();
  const updateSettings = useUpdateSettings();
  const { ownedCount } = useCollection();
  const hasMarkers = ownedCount > 0;
  const emptyLabel = t(onboardingDone ? 'common.done' : 'setup.finishEmpty');
  const doneButton = (
    <Button
      flex={1}
      variant={hasMarkers ? 'primary' : 'secondary'}
      label={hasMarkers ? t('setup.finishWith', { count: ownedCount }) : emptyLabel}
      onPress={onboardingDone ? navigation.goBack : () => updateSettings({ onboardingDone: true })}
    />
  );

  if (onboardingDone) {
    return (
      <StackScreen title={t('markers.addMarkers')}>
        <BrandBrowser doneButton={doneButton} />
      </StackScreen>
    );
  }
  return (
    <OnboardingScreen stepNumber={hasMarkers ? 3 : 2}>
      <BrandBrowser title={t('setup.brandsTitle')} doneButton={doneButton} />
    </OnboardingScreen>
  );
}
