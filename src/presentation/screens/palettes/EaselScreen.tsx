import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { resolveMarkers } from '../../../domain/catalog/resolveMarker';
import type { Marker } from '../../../domain/entities/marker';
import { Box } from '../../components/common/Box';
import { IconButton } from '../../components/common/IconButton';
import { EaselCell } from '../../components/palettes/EaselCell';
import { calculateEaselLayout } from '../../components/palettes/easelLayout';
import { useCatalog } from '../../hooks/useCollection';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/contexts';
import { MIN_TARGET_SIZE } from '../../theme/theme';

export function EaselScreen({ route, navigation }: ScreenProps<'Easel'>): ReactElement {
  const { t } = useTranslation();
  const { keepAwake } = useServices();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const markers = resolveMarkers(useCatalog(), route.params.markerIds);
  const { columnCount, rowHeight, codeFontSize } = calculateEaselLayout(markers.length, {
    width: frame.width - insets.left - insets.right,
    height: frame.height - insets.top - insets.bottom,
  });
  const rows = Array.from({ length: Math.ceil(markers.length / columnCount) }, (_, rowIndex) =>
    markers.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  useFocusEffect(
    useCallback(() => {
      keepAwake.setEnabled(true);
      return () => keepAwake.setEnabled(false);
    }, [keepAwake]),
  );

  function renderRow({
    item: row,
    index: rowIndex,
  }: {
    item: Marker[];
    index: number;
  }): ReactElement {
    const top = rowIndex === 0 ? insets.top : 0;
    const bottom = rowIndex === rows.length - 1 ? insets.bottom : 0;
    const closeButtonWidth = rowIndex === 0 ? MIN_TARGET_SIZE : 0;
    return (
      <Box flexDirection="row" height={top + Math.ceil(rowHeight) + bottom}>
        {row.map((marker, columnIndex) => (
          <EaselCell
            key={columnIndex}
            marker={marker}
            codeFontSize={codeFontSize}
            insets={{
              top,
              bottom,
              left: columnIndex === 0 ? insets.left : 0,
              right: columnIndex === row.length - 1 ? insets.right + closeButtonWidth : 0,
            }}
          />
        ))}
      </Box>
    );
  }

  return (
    <Box flex={1} backgroundColor="background">
      <StatusBar hidden />
      <FlashList
        data={rows}
        renderItem={renderRow}
        bounces={false}
        showsVerticalScrollIndicator={false}
      />
      <Box
        position="absolute"
        top={insets.top}
        right={insets.right}
        margin="s"
        borderRadius="round"
        backgroundColor="overlay"
      >
        <IconButton
          icon={X}
          color="onOverlay"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </Box>
    </Box>
  );
}
