import { Share } from 'react-native';

export const SHARE_LABEL = 'Share message';

export async function shareMessage(message) {
  await Share.share({ message });
}
