import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarker } from '../../../domain/catalog/resolveMarker';
import { simulateVision, type VisionMode } from '../../../domain/color/vision';
import { getAvailability } from '../../../domain/palettes/availability';
import { toggleColorLock } from '../../../domain/palettes/editPalette';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { describeMarker, getMarkerName, joinDetails } from '../markers/markerText';
import { Swatch } from '../markers/Swatch';
import { SwatchText } from '../markers/SwatchText';
import { getRoleLabel } from '../scenes/sceneText';
import { LockButton } from './LockButton';
import { ReplacementButton } from './ReplacementButton';
import { useColorNote } from './useColorNote';
import type { PaletteEditorState } from './usePaletteEditor';

interface ColorBandProps {
  editor: PaletteEditorState;
  colorIndex: number;
  visionMode: VisionMode;
  onPress: () => void;
}

const AVAILABILITY_KEYS = { dry: 'markers.inkLevel.dry', notOwned: 'markers.notOwned' } as const;

export function ColorBand({
  editor,
  colorIndex,
  visionMode,
  onPress,
}: ColorBandProps): ReactElement {
  const { t } = useTranslation();
  const { palette, applyEdit } = editor;
  const { markerId, role, isLocked = false } = palette.colors[colorIndex];
  const marker = resolveMarker(useCatalog(), markerId);
  const availability = getAvailability(useCollection(), marker);
  const colorNote = useColorNote(palette, colorIndex, visionMode);
  const note = joinDetails(
    availability !== 'available' && t(AVAILABILITY_KEYS[availability]),
    colorNote,
  );
  const hex = simulateVision(marker.hex, visionMode);
  const isBase = markerId === palette.baseMarkerId;
  const roleLabel = isBase ? t('palettes.editor.base') : role && getRoleLabel(t, role);

  return (
    <Swatch
      color={{ hex, kind: marker.kind }}
      hasOutline={false}
      flexGrow={1}
      flexDirection="row"
      alignItems="center"
      minHeight={56}
      paddingRight="s"
    >
      <Touchable
        aria-label={describeMarker(t, marker, roleLabel, note)}
        onPress={onPress}
        flex={1}
        alignSelf="stretch"
        flexDirection="row"
        alignItems="center"
        gap="s"
        paddingLeft="l"
        paddingRight="xs"
        paddingVertical="xs"
      >
        <Box flex={1}>
          <SwatchText backgroundHex={hex} variant="title">
            {marker.code}
          </SwatchText>
          <SwatchText backgroundHex={hex} variant="captionStrong" numberOfLines={2}>
            {joinDetails(getMarkerName(t, marker), marker.brandName)}
          </SwatchText>
          {note ? (
            <Box
              alignSelf="flex-start"
              maxWidth="100%"
              marginVertical="xs"
              paddingHorizontal="s"
              paddingVertical="xxs"
              borderRadius="swatch"
              backgroundColor="overlay"
            >
              <Text variant="microStrong" color="onOverlay">
                {note}
              </Text>
            </Box>
          ) : null}
        </Box>
        {roleLabel && availability === 'available' ? (
          <SwatchText backgroundHex={hex} variant="captionStrong" maxWidth="40%">
            {roleLabel}
          </SwatchText>
        ) : null}
      </Touchable>
      {availability !== 'available' && (
        <ReplacementButton editor={editor} colorIndex={colorIndex} />
      )}
      {isBase ? (
        <Box width={MIN_TARGET_SIZE} alignItems="center">
          <Icon icon={Pin} size={18} backgroundHex={hex} />
        </Box>
      ) : (
        <LockButton
          code={marker.code}
          backgroundHex={hex}
          isLocked={isLocked}
          onPress={() => applyEdit(toggleColorLock(palette, colorIndex))}
        />
      )}
    </Swatch>
  );
}
