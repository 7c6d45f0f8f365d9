import { screen } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Returns the accessibility labels that match `pattern`, in tree order. */
export function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** Waits for each button in turn and presses it. */
export async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
  }
}
