import Toast from 'react-native-toast-message';

/** A page cannot open the browser's settings, so the web build says where they are. */
export function openNotificationSettings() {
  Toast.show({
    type: 'info',
    text1: 'Allow notifications in your browser',
    text2: 'Open the site settings beside the address bar.',
  });
}
