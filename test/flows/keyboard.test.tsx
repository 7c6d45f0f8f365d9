import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { hideKeyboard, showKeyboard } from '../support/nativeEvents';
import { renderApp } from '../support/renderApp';

const LANDSCAPE_SIZE = { width: 844, height: 390 };
const VIEWPORT_HEIGHT = 300;

/** Focuses a 100 pt input that lies `top` points down the recipe form. */
async function focusInputAt(top) {
  await renderApp({ initialRoute: 'RecipeEditor', params: {} });
  fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), 'layout', {
    nativeEvent: { layout: { width: 390, height: VIEWPORT_HEIGHT } },
  });
  const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 358, 100),
  });
  ScrollView.prototype.scrollTo.mockClear();
  await showKeyboard();
  getFocusedInput.mockRestore();
}

afterEach(hideKeyboard);

test('scrolls a covered input and its hint above the keyboard', async () => {
  await focusInputAt(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 332 });
});

test('does not scroll to an input that is already visible', async () => {
  await focusInputAt(50);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('keeps the footer above the keyboard in portrait', async () => {
  await renderApp({ initialRoute: 'RecipeEditor', params: {} });

  await showKeyboard();

  expect(screen.getByRole('button', { name: /^Save/ })).toBeOnTheScreen();
});

test('hides the footer while typing in landscape', async () => {
  await renderApp({ initialRoute: 'RecipeEditor', params: {}, windowSize: LANDSCAPE_SIZE });

  await showKeyboard();

  expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
});
