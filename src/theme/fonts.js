import { Cinzel_700Bold } from '@expo-google-fonts/cinzel/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** The argument for expo-font's `useFonts`. */
export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Cinzel_700Bold };

/**
 * expo-font registers each file as its own family, so select a weight by family. Setting
 * `fontWeight` gives synthetic bold on web and the system font on Android.
 */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  wordmark: 'Cinzel_700Bold',
};
