import type { ReactElement } from 'react';
import { Box } from '../common/Box';
import { Text } from '../common/Text';

interface TextSampleProps {
  lines: readonly string[];
}

/** Example lines of a file. */
export function TextSample({ lines }: TextSampleProps): ReactElement {
  return (
    <Box accessible padding="m" gap="xxs" borderRadius="swatch" backgroundColor="surfaceRaised">
      {lines.map((line, lineIndex) => (
        <Text key={lineIndex} variant="caption" color="text">
          {line}
        </Text>
      ))}
    </Box>
  );
}
