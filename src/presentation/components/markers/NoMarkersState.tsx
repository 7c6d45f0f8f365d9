import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isEveryColorDry } from '../../../domain/collection/collection';
import { useCollection } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface NoMarkersStateProps {
  title: string;
  message: string;
  /** Further buttons, below "Add markers". */
  children?: ReactNode;
}

/** The state of a feature that needs more usable markers. It says so when all of them are dried out. */
export function NoMarkersState({ title, message, children }: NoMarkersStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      title={title}
      message={isEveryColorDry(useCollection()) ? t('markers.allDry') : message}
    >
      <Button
        icon={Plus}
        label={t('markers.addMarkers')}
        onPress={() => navigation.navigate('Brands')}
      />
      {children}
    </EmptyState>
  );
}
