import Sun from 'lucide-react-native/icons/sun';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecodedPhoto } from '../../../data/photos/decodePhoto';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { OverlayButton } from './OverlayButton';
import { PhotoSampler } from './PhotoSampler';
import type { ColorSampling } from './useColorSampling';

interface ColorSamplerProps {
  photo: DecodedPhoto;
  sampling: ColorSampling;
  /** Further OverlayButtons, opposite "Fix lighting". */
  children?: ReactNode;
}

const OVERLAY_INSET = 8;

/** A PhotoSampler with the "Fix lighting" control and its instructions. */
export function ColorSampler({ photo, sampling, children }: ColorSamplerProps): ReactElement {
  const { t } = useTranslation();
  const { lighting, sample, readSample, movePoint, selectPoint, startLightingFix, resetLighting } =
    sampling;
  const isChoosingPaper = lighting.status === 'choosingPaper';
  const loupeSample = isChoosingPaper ? lighting.point && readSample(lighting.point) : sample;
  const instruction = isChoosingPaper
    ? t(`photos.lighting.${lighting.problem ?? 'instruction'}`)
    : undefined;
  useAnnouncement(instruction);

  return (
    <PhotoSampler
      photo={photo}
      sample={loupeSample}
      onMovePoint={movePoint}
      onSelectPoint={selectPoint}
    >
      {isChoosingPaper && (
        <Box
          pointerEvents="none"
          position="absolute"
          top={OVERLAY_INSET}
          left={OVERLAY_INSET}
          right={OVERLAY_INSET}
          padding="m"
          borderRadius="swatch"
          backgroundColor="overlay"
        >
          <Text
            role="alert"
            variant="label"
            color="onOverlay"
            textAlign="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {instruction}
          </Text>
        </Box>
      )}
      <Box
        pointerEvents="box-none"
        position="absolute"
        bottom={OVERLAY_INSET}
        left={OVERLAY_INSET}
        right={OVERLAY_INSET}
        flexDirection="row"
        justifyContent="space-between"
        gap="s"
      >
        {lighting.status === 'uncorrected' ? (
          <OverlayButton icon={Sun} label={t('photos.lighting.fix')} onPress={startLightingFix} />
        ) : (
          <OverlayButton
            icon={X}
            label={t(isChoosingPaper ? 'photos.lighting.skip' : 'photos.lighting.fixed')}
            isHighlighted={!isChoosingPaper}
            onPress={resetLighting}
          />
        )}
        {!isChoosingPaper && children}
      </Box>
    </PhotoSampler>
  );
}
