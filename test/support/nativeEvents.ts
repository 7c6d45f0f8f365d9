import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { advanceTime } from './renderApp';

/** Calls the current listeners of a mocked React Native module, such as AppState or Linking. */
export async function emitNativeEvent({ addEventListener }, eventName, payload) {
  const { calls, results } = addEventListener.mock;
  const activeCalls = calls.filter(
    ([name], callIndex) =>
      name === eventName && results[callIndex].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener(payload)));
  await advanceTime(0);
}

async function emitDeviceEvent(eventName, payload) {
  act(() => DeviceEventEmitter.emit(eventName, payload));
  await advanceTime(0);
}

export function pressAndroidBack() {
  return emitDeviceEvent('hardwareBackPress');
}

export function showKeyboard() {
  return emitDeviceEvent('keyboardDidShow', { endCoordinates: { screenY: 200, height: 190 } });
}

export function hideKeyboard() {
  return emitDeviceEvent('keyboardDidHide');
}
