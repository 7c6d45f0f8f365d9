import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useUpdateSettings } from '../../hooks/useSettings';
import { MAX_CONTENT_WIDTH } from '../../theme/theme';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { ContentColumn } from '../common/ContentColumn';
import { ScreenFrame } from '../common/ScreenFrame';

interface OnboardingScreenProps {
  stepNumber: number;
  children: ReactNode;
}

/** Welcome, brands, and markers chosen. */
const STEP_NUMBERS = [1, 2, 3];
const SINGLE_COLUMN_WIDTH = 560;

/** The frame of the first-launch screens: progress and Skip. */
export function OnboardingScreen({ stepNumber, children }: OnboardingScreenProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isPhoneLandscape = useIsPhoneLandscape();
  return (
    <ScreenFrame>
      <ContentColumn maxWidth={isPhoneLandscape ? MAX_CONTENT_WIDTH : SINGLE_COLUMN_WIDTH}>
        <Box
          flexDirection="row"
          alignItems="center"
          justifyContent="space-between"
          minHeight={56}
          paddingLeft="l"
          paddingRight="xs"
        >
          <Box
            accessible
            aria-label={t('setup.progress', { step: stepNumber, total: STEP_NUMBERS.length })}
            flexDirection="row"
            gap="xs"
          >
            {STEP_NUMBERS.map(number => (
              <Box
                key={number}
                width={28}
                height={4}
                borderRadius="round"
                backgroundColor={number <= stepNumber ? 'accent' : 'outline'}
              />
            ))}
          </Box>
          {stepNumber < STEP_NUMBERS.length && (
            <Button
              variant="text"
              isCompact
              label={t('setup.skip')}
              onPress={() => updateSettings({ onboardingDone: true })}
            />
          )}
        </Box>
        {children}
      </ContentColumn>
    </ScreenFrame>
  );
}
