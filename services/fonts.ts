import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';

const FILES = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold, Outfit_700Bold, ...Feather.font };

/** Never rejects: the system's type is better than no app. */
export const loadFonts = () => loadAsync(FILES).catch(() => undefined);
