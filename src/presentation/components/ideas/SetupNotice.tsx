import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isEveryColorDry } from '../../../domain/collection/collection';
import { useCollection } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../common/Notice';

/** Prompts for setup while no marker is usable. */
export function SetupNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const collection = useCollection();
  if (collection.usableMarkers.length > 0) {
    return null;
  }
  return (
    <Notice
      title={t('ideas.setup.title')}
      message={t(isEveryColorDry(collection) ? 'markers.allDry' : 'ideas.setup.message')}
      action={{ label: t('markers.addMarkers'), onPress: () => navigation.navigate('Brands') }}
    />
  );
}
