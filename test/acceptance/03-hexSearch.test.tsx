import { screen } from '@testing-library/react-native';
import { differenceCiede2000 } from 'culori';
import { catalog } from '../support/markers';
import { listLabels } from '../support/queries';
import { renderApp } from '../support/renderApp';

test('sorts the results of a hex search by deltaE', async () => {
  const expectedDeltaEs = catalog.inks
    .map(ink => differenceCiede2000()('#3A7BD5', ink.hex))
    .sort((first, second) => first - second)
    .slice(0, 12)
    .map(deltaE => deltaE.toFixed(1));
  const { user } = await renderApp();

  await user.type(screen.getByRole('searchbox'), '#3A7BD5');

  const shownDeltaEs = listLabels(/ΔE/).map(label => label.split('ΔE ')[1]);
  expect(shownDeltaEs.slice(0, 12)).toEqual(expectedDeltaEs);
});
