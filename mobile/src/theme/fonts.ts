import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const FONT_FILES = { Montserrat_600SemiBold, Outfit_400Regular, Poppins_700Bold };

export const fonts = {
  display: 'Poppins_700Bold',
  heading: 'Montserrat_600SemiBold',
  prose: 'Outfit_400Regular',
} as const satisfies Record<string, keyof typeof FONT_FILES>;
