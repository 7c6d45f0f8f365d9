import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('names the owned catalog marker that lies within deltaE 3', async () => {
  const { user } = await renderApp({
    initialRoute: 'BuyCheck',
    ownedMarkerIds: ['copic-sketch:RV29'],
  });

  await user.type(screen.getByRole('searchbox'), 'R156');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^You already own one like it.*Copic Sketch RV29 Crimson.*ΔE 1\.2/,
  );
});

test('names the owned custom marker with the hex #E04F5F', async () => {
  const customMarker = {
    id: 'custom:1',
    brandName: 'Studio',
    code: 'S7',
    name: 'Melon',
    hex: '#E04F5F',
  };
  const { user } = await renderApp({
    initialRoute: 'BuyCheck',
    ownedMarkerIds: [customMarker.id],
    userData: { customMarkers: [customMarker] },
  });

  await user.type(screen.getByRole('searchbox'), 'DR2');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^You already own one like it.*Studio S7 Melon.*ΔE 0\.9/,
  );
});
