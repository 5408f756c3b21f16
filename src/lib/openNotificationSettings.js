export { openSettings as openNotificationSettings } from 'expo-linking';
