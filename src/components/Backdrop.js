import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { YStack } from 'tamagui';
import { colors } from '../theme/tokens.js';
import { Halo } from './Halo.js';

const BACKGROUND = (
  <>
    <LinearGradient colors={[colors.navy, colors.black]} style={StyleSheet.absoluteFill} />
    <Halo />
  </>
);

/** Fills its parent with the gradient background and halo, behind `children`. */
export function Backdrop({ children }) {
  return (
    <YStack flex={1} backgroundColor="$navy">
      {BACKGROUND}
      {children}
    </YStack>
  );
}
