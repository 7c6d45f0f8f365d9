import { useState } from 'react';
import {
  type ImagePoint,
  type PixelImage,
  sampleLinearRgb,
} from '../../../domain/color/pixelImage';
import { convertLinearRgbToHex, type Rgb } from '../../../domain/color/srgb';
import {
  correctLighting,
  getPaperQuality,
  type PaperQuality,
} from '../../../domain/color/whiteBalance';
import type { PhotoSample } from './PhotoSampler';

export type Lighting =
  | { status: 'uncorrected' }
  /** The next selected point is the white reference. `problem` is why the last one was refused. */
  | { status: 'choosingPaper'; point?: ImagePoint; problem?: Exclude<PaperQuality, 'usable'> }
  | { status: 'corrected'; paperRgb: Rgb };

export interface ColorSampling {
  lighting: Lighting;
  /** The selected colour after lighting correction. Undefined until a point is selected. */
  sample?: PhotoSample;
  /** Returns the colour at `point` under the current lighting correction. */
  readSample(point: ImagePoint): PhotoSample;
  movePoint(point: ImagePoint): void;
  selectPoint(point: ImagePoint): void;
  startLightingFix(): void;
  resetLighting(): void;
}

/** The state of sampling one photo. Give the component a new `key` for another photo. */
export function useColorSampling(
  pixels: PixelImage,
  initialLighting: Lighting = { status: 'uncorrected' },
): ColorSampling {
  const [lighting, setLighting] = useState(initialLighting);
  const [samplePoint, setSamplePoint] = useState<ImagePoint>();
  const isChoosingPaper = lighting.status === 'choosingPaper';

  function readSample(point: ImagePoint): PhotoSample {
    const linearRgb = sampleLinearRgb(pixels, point);
    const correctedRgb =
      lighting.status === 'corrected' ? correctLighting(linearRgb, lighting.paperRgb) : linearRgb;
    return { point, hex: convertLinearRgbToHex(correctedRgb) };
  }

  function selectPaper(point: ImagePoint): void {
    const paperRgb = sampleLinearRgb(pixels, point);
    const quality = getPaperQuality(paperRgb);
    setLighting(
      quality === 'usable'
        ? { status: 'corrected', paperRgb }
        : { status: 'choosingPaper', point, problem: quality },
    );
  }

  return {
    lighting,
    sample: samplePoint && readSample(samplePoint),
    readSample,
    movePoint: isChoosingPaper
      ? point => setLighting({ status: 'choosingPaper', point })
      : setSamplePoint,
    selectPoint: isChoosingPaper ? selectPaper : setSamplePoint,
    startLightingFix: () => setLighting({ status: 'choosingPaper' }),
    resetLighting: () => setLighting({ status: 'uncorrected' }),
  };
}
