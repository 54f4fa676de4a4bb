import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

const FILES = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold, Outfit_700Bold, ...Feather.font };

/** Loads the bundled fonts, and gives whether text may be drawn. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FILES);
  // A browser redraws text when its font arrives; a phone does not. The system's type is better than no app.
  return isLoaded || error !== null || process.env.EXPO_OS === 'web';
}
