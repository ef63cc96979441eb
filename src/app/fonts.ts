// Subpath imports keep the unused weights and icon sets out of the bundle.
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import { fontFamily } from '../theme';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [fontFamily.regular]: Poppins_400Regular,
    [fontFamily.medium]: Poppins_500Medium,
    [fontFamily.semiBold]: Poppins_600SemiBold,
    [fontFamily.bold]: Poppins_700Bold,
  });
}
