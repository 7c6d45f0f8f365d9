import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../common/Box';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { TileGrid } from '../common/TileGrid';
import { TooFewMarkersState } from '../palettes/TooFewMarkersState';
import { SuggestedPaletteCard } from './SuggestedPaletteCard';
import { usePaletteSuggestions } from './usePaletteSuggestions';

const MIN_CARD_WIDTH = 280;

export function CollectionPalettes(): ReactElement {
  const { t } = useTranslation();
  const suggestions = usePaletteSuggestions();
  if (suggestions.length === 0) {
    return (
      <ScrollContent>
        <TooFewMarkersState />
      </ScrollContent>
    );
  }
  return (
    <TileGrid
      sections={[{ items: suggestions }]}
      minTileWidth={MIN_CARD_WIDTH}
      header={
        <Box paddingVertical="s">
          <Section
            title={t('ideas.collectionPalettes.title')}
            detail={t('ideas.collectionPalettes.hint')}
          />
        </Box>
      }
      renderTile={suggestion => <SuggestedPaletteCard suggestion={suggestion} />}
    />
  );
}
