import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { type DrawingProps, PAPER_HEX } from '../drawing';
import { GradientPath } from '../GradientPath';
import { StrokePath } from '../StrokePath';

/** A tumbler of water with white highlights and hard-edged reflections. */
export function GlassDrawing({
  hexes: [lightHex, middleHex, darkHex],
}: DrawingProps): ReactElement {
  return (
    <>
      <Ellipse cx={98} cy={87} rx={36} ry={5} fill={lightHex} />
      <GradientPath
        d="M52 16L59 84C62 92 98 92 101 84L108 16Z"
        hexes={[lightHex, PAPER_HEX, PAPER_HEX, lightHex]}
        direction="right"
      />
      <GradientPath
        d="M57 42L61 77C66 84 94 84 99 77L103 42Z"
        hexes={[middleHex, lightHex, lightHex, middleHex]}
        direction="right"
      />
      <Ellipse cx={80} cy={42} rx={23} ry={4.5} fill={lightHex} stroke={middleHex} />
      <Path
        d="M60 80Q80 89 100 80L99 85Q80 93 61 85ZM98 25L103 24L101 38L97 37ZM91 50L96 49L93 76L89 77Z"
        fill={middleHex}
      />
      <Path d="M62 25L68 26L71 77L67 76ZM71 27H73L75 60H74Z" fill={PAPER_HEX} />
      <Ellipse
        cx={80}
        cy={16}
        rx={28}
        ry={5.5}
        fill={PAPER_HEX}
        stroke={middleHex}
        strokeWidth={1.6}
      />
      <StrokePath
        d="M52 16L59 84C62 92 98 92 101 84L108 16M52 16Q55 20 68 21M92 21Q105 20 108 16M84 46.5Q98 46 103 42"
        stroke={darkHex}
        strokeWidth={0.8}
      />
      <StrokePath d="M63 85Q68 88 76 88M88 87.5Q94 87 98 84" stroke={darkHex} strokeWidth={1.8} />
    </>
  );
}
