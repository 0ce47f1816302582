import { useFonts } from 'expo-font';
import { FONT_FILES } from './fonts';

/** A phone never redraws text in a font that arrives later. One that fails leaves the system's. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
