// Replaces the native modules that jest-expo leaves out or leaves without behavior.
import { ScrollView, UIManager } from 'react-native';

// Reanimated observes a scroll view through its native tag.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

// enableScreens checks that its native view is linked.
UIManager.getViewManagerConfig.mockImplementation((name) =>
  name === 'RNSScreen' ? {} : undefined,
);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  measure: jest.fn(),
}));

// Metro bundles this package's source. In its CommonJS build, Swipeable's callbacks are not worklets.
jest.mock('react-native-gesture-handler', () => require('react-native-gesture-handler/src'));
jest.mock('react-native-gesture-handler/jest-utils', () =>
  require('react-native-gesture-handler/src/jestUtils'),
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => require('node:crypto'));

// useURL reads React Native's Linking, as React Navigation does, so one event reaches both.
jest.mock('expo-linking', () => {
  const linking = jest.requireActual('expo-linking');
  return { ...linking, useLinkingURL: linking.useURL };
});

jest.mock('expo-network', () => ({
  useNetworkState: () => ({ isConnected: true, isInternetReachable: true }),
}));

jest.mock('expo-sqlite/kv-store', () => ({
  SQLiteStorage: class {
    rows = new Map();
    getItem = async (key) => this.rows.get(key) ?? null;
    setItem = async (key, value) => this.rows.set(key, value);
    removeItem = async (key) => this.rows.delete(key);
    clear = async () => this.rows.clear();
  },
}));
