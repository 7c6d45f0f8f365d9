import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SCENE_CATEGORIES, type SceneCategory } from '../../../domain/entities/scene';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

interface SceneCategoryChipsProps {
  /** Undefined selects "All". */
  selectedCategory: SceneCategory | undefined;
  onSelect: (category: SceneCategory | undefined) => void;
}

export function SceneCategoryChips({
  selectedCategory,
  onSelect,
}: SceneCategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        kind="radio"
        label={t('scenes.allCategories')}
        isSelected={selectedCategory === undefined}
        onPress={() => onSelect(undefined)}
      />
      {SCENE_CATEGORIES.map(category => (
        <Chip
          key={category}
          kind="radio"
          label={t(`scenes.categories.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipRow>
  );
}
