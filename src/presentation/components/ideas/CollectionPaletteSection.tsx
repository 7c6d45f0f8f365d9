import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../common/Section';
import { SuggestedPaletteCard } from './SuggestedPaletteCard';
import { usePaletteSuggestions } from './usePaletteSuggestions';

interface CollectionPaletteSectionProps {
  onShowAll: () => void;
}

const PREVIEW_COUNT = 2;

export function CollectionPaletteSection({
  onShowAll,
}: CollectionPaletteSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const suggestions = usePaletteSuggestions();
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('ideas.collectionPalettes.title')}
      action={{ label: t('common.showAll'), onPress: onShowAll }}
    >
      {suggestions.slice(0, PREVIEW_COUNT).map(suggestion => (
        <SuggestedPaletteCard key={suggestion.base.id} suggestion={suggestion} />
      ))}
    </Section>
  );
}
