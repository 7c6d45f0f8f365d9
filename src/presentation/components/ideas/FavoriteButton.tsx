import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecordStore } from '../../hooks/useRecords';
import { useServices } from '../../store/contexts';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Touchable } from '../common/Touchable';
import { FavoriteIcon } from './FavoriteIcon';

interface FavoriteButtonProps {
  ideaId: string;
}

export function FavoriteButton({ ideaId }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const favoriteStore = useRecordStore('favoriteIdeas');
  const isFavorite = useRecord('favoriteIdeas', ideaId) !== undefined;

  function toggleFavorite(): void {
    haptics.triggerSelection();
    if (isFavorite) {
      favoriteStore.deleteRecord(ideaId);
    } else {
      favoriteStore.saveRecord({ ideaId });
    }
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t('ideas.favorite')}
      aria-checked={isFavorite}
      onPress={toggleFavorite}
      width={MIN_TARGET_SIZE}
      height={MIN_TARGET_SIZE}
      alignItems="center"
      justifyContent="center"
    >
      <FavoriteIcon isFavorite={isFavorite} size={22} />
    </Touchable>
  );
}
