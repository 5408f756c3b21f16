// The events that the operating system sends to the app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, Modal } from 'react-native';

export const SAFE_AREA_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

function addDeviceListener(eventName, listener) {
  return DeviceEventEmitter.addListener(eventName, listener);
}

function emitDeviceEvent(eventName, payload) {
  return act(async () => DeviceEventEmitter.emit(eventName, payload));
}

export async function resetDevice() {
  AppState.addEventListener.mockImplementation(addDeviceListener);
  Linking.addEventListener.mockImplementation(addDeviceListener);
  await AsyncStorage.clear();
}

export function reportSafeArea() {
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: { insets: SAFE_AREA_INSETS, frame: { x: 0, y: 0, width: 390, height: 844 } },
  });
}

export function receiveUrl(url) {
  return emitDeviceEvent('url', { url });
}

export function changeAppState(appState) {
  return emitDeviceEvent('change', appState);
}

/** Android sends Back to an open Modal's own window, and otherwise to BackHandler. */
export async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) fireEvent(modal, 'requestClose');
  else await emitDeviceEvent('hardwareBackPress');
}
