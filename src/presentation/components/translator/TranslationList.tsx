import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasColor } from '../../../domain/entities/marker';
import type { TranslatedGroup, TranslatedStep } from '../../../domain/recipes/translateRecipe';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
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

/** The translated steps by group. Pressing a step lets the user choose another marker for it. */
export function TranslationList({
  translation,
  header,
  emptyState,
}: TranslationListProps): ReactElement {
  const { t } = useTranslation();
  const openMarker = useOpenMarker();
  const [selectedStep, setSelectedStep] = useState<TranslatedStep>();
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
            <MatchedStepRow step={step} onPress={() => selectStep(step)} />
          ) : (
            <MissingStepRow step={step} onPress={() => selectStep(step)} />
          )}
        </CardRow>
      </Box>
    );
  }

  const hint = (
    <Text variant="caption" textAlign="center" marginTop="l">
      {t('translator.replaceHint')}
    </Text>
  );
  return (
    <>
      <VirtualList
        data={items}
        renderItem={renderStep}
        getItemType={({ group, stepIndex }) => group.steps[stepIndex].status}
        ListHeaderComponent={header}
        ListFooterComponent={items.length > 0 ? hint : emptyState}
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
    </>
  );
}
