import AsyncStorage from '@react-native-async-storage/async-storage';

/** Store "denied" under this AsyncStorage key to simulate a refused notification permission. */
const PERMISSION_KEY = 'dev/pushPermission';

/** Device half of the PushGateway stand-in. */
export const localPushGateway = {
  async registerDevice(coachId) {
    const permission = await AsyncStorage.getItem(PERMISSION_KEY);
    return permission === 'denied' ? null : `local-token-${coachId}`;
  },
};
