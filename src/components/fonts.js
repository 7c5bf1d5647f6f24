// Importing a package's index would ship every weight and every icon set.
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { PublicSans_700Bold } from '@expo-google-fonts/public-sans/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

/** True once the fonts have loaded or failed: the app is usable in a system face too. */
export function useFontsSettled() {
  const [loaded, error] = useFonts({
    PublicSans_400Regular,
    PublicSans_600SemiBold,
    PublicSans_700Bold,
    ...Feather.font,
  });
  return loaded || error !== null;
}
