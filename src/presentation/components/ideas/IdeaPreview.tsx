import type { ReactElement } from 'react';
import type { Idea } from '../../../domain/entities/idea';
import { ColorStrip } from '../markers/ColorStrip';
import { TechniqueIllustration } from './illustrations/TechniqueIllustration';
import { useIdeaPalette } from './useIdeaPalette';

interface IdeaPreviewProps {
  idea: Idea;
  height: number;
  /** Prints the marker codes. A technique gets them in an additional strip below its illustration. */
  hasCodes?: boolean;
}

const CODE_STRIP_HEIGHT = 36;

/** A technique's illustration or a challenge's colours, in the user's markers. */
export function IdeaPreview({ idea, height, hasCodes }: IdeaPreviewProps): ReactElement {
  const { colors, illustrationHexes } = useIdeaPalette(idea);
  const markers = colors.map(({ marker }) => marker);
  const hasMarkers = markers.length > 0;

  if (idea.kind === 'challenge') {
    return (
      <ColorStrip
        colors={hasMarkers ? markers : idea.exampleHexes.map(hex => ({ hex }))}
        codePosition={hasCodes && hasMarkers ? 'flex-end' : undefined}
        height={height}
        borderRadius="none"
      />
    );
  }
  return (
    <>
      <TechniqueIllustration ideaId={idea.id} hexes={illustrationHexes} height={height} />
      {hasCodes && hasMarkers && (
        <ColorStrip
          colors={markers}
          codePosition="center"
          minHeight={CODE_STRIP_HEIGHT}
          borderRadius="none"
        />
      )}
    </>
  );
}
