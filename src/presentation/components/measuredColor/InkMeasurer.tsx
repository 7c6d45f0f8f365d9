import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecodedPhoto } from '../../../data/photos/decodePhoto';
import { assessMeasurement } from '../../../domain/charts/measurement';
import type { Marker } from '../../../domain/entities/marker';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Footer } from '../common/Footer';
import { ScrollContent } from '../common/ScrollContent';
import { OverlayButton } from '../photos/OverlayButton';
import { PhotoLayout } from '../photos/PhotoLayout';
import { PhotoSampler } from '../photos/PhotoSampler';
import { useColorSampling } from '../photos/useColorSampling';
import { ColorComparison } from './ColorComparison';
import { MeasuringNotice } from './MeasuringNotice';
import { useSaveMeasurements } from './useSaveMeasurements';

interface InkMeasurerProps {
  marker: Marker;
  photo: DecodedPhoto;
}

/** Measures one ink from two taps, on the paper and then on the swatch. Saving closes the screen. */
export function InkMeasurer({ marker, photo }: InkMeasurerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveMeasurements = useSaveMeasurements();
  const sampling = useColorSampling(photo.pixels, { status: 'choosingPaper' });
  const { lighting } = sampling;
  const isChoosingPaper = lighting.status === 'choosingPaper';
  const inkSample = isChoosingPaper ? undefined : sampling.sample;
  const measurement = inkSample && assessMeasurement(inkSample.hex, marker.catalogHex);
  const inkHex = measurement?.status === 'empty' ? undefined : measurement?.hex;

  function saveColor(hex: string): void {
    saveMeasurements([{ marker, hex }]);
    navigation.goBack();
  }

  const sampler = (
    <PhotoSampler
      photo={photo}
      sample={isChoosingPaper ? lighting.point && sampling.readSample(lighting.point) : inkSample}
      onMovePoint={sampling.movePoint}
      onSelectPoint={sampling.selectPoint}
    >
      {!isChoosingPaper && (
        <Box position="absolute" bottom={0} margin="s">
          <OverlayButton
            icon={RotateCcw}
            label={t('measuredColor.paper.redo')}
            onPress={sampling.startLightingFix}
          />
        </Box>
      )}
    </PhotoSampler>
  );

  return (
    <PhotoLayout photo={sampler} imageSize={photo.pixels}>
      <ScrollContent gap="m" paddingBottom="none">
        {inkHex && (
          <Card flexGrow={1}>
            <ColorComparison marker={marker} measuredHex={inkHex} />
          </Card>
        )}
        <MeasuringNotice lighting={lighting} measurement={measurement} />
      </ScrollContent>
      <Footer>
        <Button
          flex={1}
          label={t('measuredColor.save')}
          isDisabled={!inkHex}
          onPress={() => inkHex && saveColor(inkHex)}
        />
      </Footer>
    </PhotoLayout>
  );
}
