import type { ComponentType } from 'react';
import type { DrawingProps } from './drawing';
import { BlenderLiftingDrawing } from './drawings/BlenderLiftingDrawing';
import { EvenFillDrawing } from './drawings/EvenFillDrawing';
import { FabricFoldsDrawing } from './drawings/FabricFoldsDrawing';
import { FadeToWhiteDrawing } from './drawings/FadeToWhiteDrawing';
import { FeatheringDrawing } from './drawings/FeatheringDrawing';
import { FlickingDrawing } from './drawings/FlickingDrawing';
import { FoliageDrawing } from './drawings/FoliageDrawing';
import { GemstoneDrawing } from './drawings/GemstoneDrawing';
import { GlassDrawing } from './drawings/GlassDrawing';
import { GlazingDrawing } from './drawings/GlazingDrawing';
import { GreyUnderpaintingDrawing } from './drawings/GreyUnderpaintingDrawing';
import { HairDrawing } from './drawings/HairDrawing';
import { LayeringDrawing } from './drawings/LayeringDrawing';
import { MetalDrawing } from './drawings/MetalDrawing';
import { SkinDrawing } from './drawings/SkinDrawing';
import { SphereDrawing } from './drawings/SphereDrawing';
import { StipplingDrawing } from './drawings/StipplingDrawing';
import { TipToTipDrawing } from './drawings/TipToTipDrawing';
import { WetBlendDrawing } from './drawings/WetBlendDrawing';
import { WoodGrainDrawing } from './drawings/WoodGrainDrawing';

/** The drawing of each technique, by idea id. */
export const TECHNIQUE_DRAWINGS: Record<string, ComponentType<DrawingProps>> = {
  blenderLifting: BlenderLiftingDrawing,
  evenFill: EvenFillDrawing,
  fabricFolds: FabricFoldsDrawing,
  fadeToWhite: FadeToWhiteDrawing,
  feathering: FeatheringDrawing,
  flicking: FlickingDrawing,
  foliage: FoliageDrawing,
  gemstone: GemstoneDrawing,
  glass: GlassDrawing,
  glazing: GlazingDrawing,
  greyUnderpainting: GreyUnderpaintingDrawing,
  hair: HairDrawing,
  layering: LayeringDrawing,
  metal: MetalDrawing,
  skin: SkinDrawing,
  sphere: SphereDrawing,
  stippling: StipplingDrawing,
  tipToTip: TipToTipDrawing,
  wetBlend: WetBlendDrawing,
  woodGrain: WoodGrainDrawing,
};
