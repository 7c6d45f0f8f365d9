import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEveryColorDry } from '../../../domain/collection/collection';
import { type CellPosition, getColorMap, hasGaps } from '../../../domain/colorMap/colorMap';
import { CellSheet } from '../../components/colorMap/CellSheet';
import { ColorMapGrid } from '../../components/colorMap/ColorMapGrid';
import { Notice } from '../../components/common/Notice';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { Text } from '../../components/common/Text';
import { useCollection } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ColorMapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const collection = useCollection();
  const [selectedPosition, setSelectedPosition] = useState<CellPosition>();
  const rows = getColorMap(collection.usableMarkers);

  return (
    <StackScreen title={t('colorMap.title')}>
      <ScrollContent gap="m">
        {collection.usableMarkers.length > 0 ? (
          <Text variant="caption">{t(hasGaps(rows) ? 'colorMap.hint' : 'colorMap.noGaps')}</Text>
        ) : (
          <Notice
            message={t(isEveryColorDry(collection) ? 'markers.allDry' : 'colorMap.noMarkers')}
            action={{
              label: t('markers.addMarkers'),
              onPress: () => navigation.navigate('Brands'),
            }}
          />
        )}
        <ColorMapGrid rows={rows} onSelectCell={setSelectedPosition} />
      </ScrollContent>
      {selectedPosition && (
        <CellSheet position={selectedPosition} onClose={() => setSelectedPosition(undefined)} />
      )}
    </StackScreen>
  );
}
