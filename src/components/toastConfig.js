import Info from 'lucide-react-native/icons/info';
import { YStack } from 'tamagui';
import { glows } from '../theme/tokens.js';
import { Banner } from './Banner.js';

/** The `config` of react-native-toast-message, for `Toast.show({type: 'info', text1, text2})`. */
export const toastConfig = {
  info: ({ text1, text2 }) => (
    <YStack
      width="92%"
      maxWidth={400}
      backgroundColor="$navy"
      borderRadius="$control"
      boxShadow={glows.soft}
    >
      <Banner
        icon={Info}
        title={text1}
        message={text2}
        paddingVertical="$1"
        borderWidth={1}
        borderColor="$cyanBorder"
      />
    </YStack>
  ),
};
