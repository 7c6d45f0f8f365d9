import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { hasColor } from '../../../domain/entities/marker';
import type { TranslatedGroup, TranslatedStep } from '../../../domain/recipes/translateRecipe';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { CardRow } from '../common/CardRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { VirtualList } from '../common/VirtualList';
import { MarkerPicker } from '../markers/MarkerPicker';
import { MatchedStepRow } from './MatchedStepRow';
import { MissingStepRow } from './MissingStepRow';
import type { RecipeTranslation } from './useRecipeTranslation';

interface TranslationListProps {
  translation: RecipeTranslation;
  header: ReactElement;
  /** Shown below `header` while there are no steps. */
  emptyState: ReactElement;
}

interface StepItem {
  group: TranslatedGroup;
  stepIndex: number;
}

/** In points at the default text size. A narrower list cannot fit a name beside a quality label. */
const MIN_WIDE_LIST_WIDTH = 375;

/** The translated steps by group. Pressing a step lets the user choose another marker for it. */
export function TranslationList({
  translation,
  header,
  emptyState,
}: TranslationListProps): ReactElement {
  const { t } = useTranslation();
  const openMarker = useOpenMarker();
  const [selectedStep, setSelectedStep] = useState<TranslatedStep>();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const isNarrow = (size?.width ?? windowWidth) / fontScale < MIN_WIDE_LIST_WIDTH;
  const items = useMemo(
    () =>
      translation.groups.flatMap(group =>
        group.steps.map((_, stepIndex) => ({ group, stepIndex })),
      ),
    [translation.groups],
  );

  function selectStep(step: TranslatedStep): void {
    if (hasColor(step.source)) {
      setSelectedStep(step);
    } else {
      openMarker(step.status === 'matched' ? step.marker : step.suggestion.marker);
    }
  }

  function renderStep({ item: { group, stepIndex } }: { item: StepItem }): ReactElement {
    const step = group.steps[stepIndex];
    const isFirst = stepIndex === 0;
    return (
      <Box paddingTop={isFirst ? 'l' : 'none'} gap="s">
        {isFirst && group.label ? <Section title={group.label} /> : null}
        <CardRow isFirst={isFirst} isLast={stepIndex === group.steps.length - 1}>
          {step.status === 'matched' ? (
            <MatchedStepRow step={step} isNarrow={isNarrow} onPress={() => selectStep(step)} />
          ) : (
            <MissingStepRow step={step} onPress={() => selectStep(step)} />
          )}
        </CardRow>
      </Box>
    );
  }

  const footer = (
    <Box paddingTop="l">
      <Text variant="caption" textAlign="center">
        {t('translator.replaceHint')}
      </Text>
      {translation.hasReplacements && (
        <Button
          variant="text"
          isCompact
          label={t('translator.resetReplacements')}
          onPress={translation.resetReplacements}
        />
      )}
    </Box>
  );
  return (
    <Box flex={1} onLayout={handleLayout}>
      <VirtualList
        data={items}
        renderItem={renderStep}
        getItemType={({ group, stepIndex }) => group.steps[stepIndex].status}
        ListHeaderComponent={header}
        ListFooterComponent={items.length > 0 ? footer : emptyState}
      />
      {selectedStep && (
        <MarkerPicker
          title={t('translator.replaceTitle', {
            brand: selectedStep.source.brandName,
            code: selectedStep.source.code,
          })}
          markers={translation.target.usableMarkers}
          referenceLab={selectedStep.source.lab}
          selectedIds={selectedStep.status === 'matched' ? [selectedStep.marker.id] : []}
          onSelect={marker => translation.replaceMarker(selectedStep.source, marker)}
          onClose={() => setSelectedStep(undefined)}
        />
      )}
    </Box>
  );
}
