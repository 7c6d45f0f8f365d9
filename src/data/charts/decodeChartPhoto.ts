import { suggestHandles } from '../../domain/charts/cornerMarks';
import type { ImagePoint } from '../../domain/color/pixelImage';
import type { LoadedImage } from '../../domain/ports/imageEncoder';
import { type DecodedPhoto, decodePhoto } from '../photos/decodePhoto';

/** The longer side in pixels. It gives about three pixels per millimetre of the page. */
const CHART_SAMPLING_SIZE = 1024;

export interface ChartPhoto extends DecodedPhoto {
  /** Where the four corner marks are taken to be, in any order. */
  handles: ImagePoint[];
}

export async function decodeChartPhoto(image: LoadedImage): Promise<ChartPhoto> {
  const photo = await decodePhoto(image, CHART_SAMPLING_SIZE);
  return { ...photo, handles: suggestHandles(photo.pixels) };
}
