import arrtx from './brands/arrtx.json';
import artistsloft from './brands/artistsloft.json';
import blick from './brands/blick.json';
import copic from './brands/copic.json';
import finecolour from './brands/finecolour.json';
import graphit from './brands/graphit.json';
import kuretake from './brands/kuretake.json';
import letraset from './brands/letraset.json';
import marvy from './brands/marvy.json';
import masterstouch from './brands/masterstouch.json';
import ohuhu from './brands/ohuhu.json';
import olo from './brands/olo.json';
import shinhan from './brands/shinhan.json';
import sketchmarker from './brands/sketchmarker.json';
import spectrumnoir from './brands/spectrumnoir.json';
import stylefile from './brands/stylefile.json';
import winsornewton from './brands/winsornewton.json';

export interface InkDefinition {
  code: string;
  name: string;
  hex: string;
  /** A MarkerKind; 'color' when omitted. */
  kind?: string;
  isGrey?: boolean;
}

export interface SeriesDefinition {
  id: string;
  name: string;
  codes: string[];
  aliases: { code: string; alias: string }[];
  sets: { id: string; name: string; codes: string[] }[];
}

export interface BrandFile {
  id: string;
  name: string;
  inks: InkDefinition[];
  series: SeriesDefinition[];
}

/** The bundled brands, in display order. */
export const BRAND_FILES: readonly BrandFile[] = [
  copic,
  ohuhu,
  winsornewton,
  shinhan,
  spectrumnoir,
  arrtx,
  finecolour,
  sketchmarker,
  stylefile,
  olo,
  graphit,
  kuretake,
  letraset,
  marvy,
  blick,
  artistsloft,
  masterstouch,
];
