import Toast from 'react-native-toast-message';

export const SHARE_LABEL = 'Copy message';

/** Most desktop browsers have no share sheet, so the web build copies instead. */
export async function shareMessage(message) {
  await navigator.clipboard.writeText(message);
  Toast.show({ type: 'info', text1: 'Message copied' });
}
