import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { getButton } from '../support/queries';
import { launchApp } from '../support/renderApp';

test('prompts to add markers after onboarding is skipped', async () => {
  const { user } = await launchApp(createFakeServices());

  await user.press(getButton('Skip'));

  expect(screen.getByRole('checkbox', { name: 'Owned · 0' })).toBeChecked();
  expect(screen.getByText('No markers owned yet – add some')).toBeOnTheScreen();
  expect(getButton('Add markers')).toBeOnTheScreen();
});
