import { screen, within } from '@testing-library/react-native';

/** Returns the marker codes in the palette editor, from top to bottom. */
export function listEditorCodes() {
  return within(screen.getByTestId('color-bands'))
    .getAllByLabelText(/, Copic/)
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).split(' ')[0]);
}
