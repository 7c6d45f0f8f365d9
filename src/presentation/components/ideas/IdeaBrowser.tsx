import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IDEAS } from '../../../data/content/ideaLibrary';
import { Box } from '../common/Box';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { CollectionPalettes } from './CollectionPalettes';
import { FavoriteIdeas } from './FavoriteIdeas';
import { IdeaGrid } from './IdeaGrid';
import { IdeaOverview } from './IdeaOverview';
import { IDEA_CATEGORIES, type IdeaCategory, type IdeaSelectionProps } from './ideaSelection';

/** The category row and the content of the selected category. */
export function IdeaBrowser(selectionProps: IdeaSelectionProps): ReactElement {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<IdeaCategory>('all');

  function renderCategory(): ReactElement {
    switch (selectedCategory) {
      case 'all':
        return <IdeaOverview onSelectCategory={setSelectedCategory} {...selectionProps} />;
      case 'technique':
      case 'challenge':
        return (
          <IdeaGrid
            key={selectedCategory}
            ideas={IDEAS.filter(({ kind }) => kind === selectedCategory)}
            {...selectionProps}
          />
        );
      case 'palettes':
        return <CollectionPalettes />;
      case 'favorites':
        return <FavoriteIdeas onBrowse={() => setSelectedCategory('all')} {...selectionProps} />;
    }
  }

  return (
    <Box flex={1} gap="s">
      <ChipRow>
        {IDEA_CATEGORIES.map(category => (
          <Chip
            key={category}
            kind="radio"
            label={t(`ideas.categories.${category}`)}
            isSelected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipRow>
      {renderCategory()}
    </Box>
  );
}
