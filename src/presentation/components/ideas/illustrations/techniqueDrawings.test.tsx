import { render } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { IDEAS } from '../../../../data/content/ideaLibrary';
import { TECHNIQUE_DRAWINGS } from './techniqueDrawings';

const TECHNIQUES = IDEAS.filter(({ kind }) => kind === 'technique');

function createIllustration(ideaId, hexes) {
  const Drawing = TECHNIQUE_DRAWINGS[ideaId];
  return (
    <Svg>
      <Drawing hexes={hexes} />
    </Svg>
  );
}

test('has exactly one drawing per technique', () => {
  expect(Object.keys(TECHNIQUE_DRAWINGS).sort()).toEqual(TECHNIQUES.map(({ id }) => id).sort());
});

test.each(TECHNIQUES)('uses every marker of $id', ({ id, exampleHexes }) => {
  exampleHexes.forEach((_, hexIndex) => {
    const { rerender, toJSON } = render(createIllustration(id, exampleHexes));
    const originalTree = JSON.stringify(toJSON());

    rerender(createIllustration(id, exampleHexes.with(hexIndex, '#123456')));

    expect(JSON.stringify(toJSON())).not.toBe(originalTree);
  });
});
