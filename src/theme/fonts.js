// One import a weight, so that only these files are bundled.
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_FILES = {
  Poppins_600SemiBold,
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_600SemiBold,
  ...MaterialCommunityIcons.font,
};

// Each file is its own family. Asking for a weight as well would embolden it twice.
const face = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

export const font = {
  regular: face('Roboto_400Regular'),
  medium: face('Roboto_500Medium'),
  semiBold: face('Roboto_600SemiBold'),
  wordmark: face('Poppins_600SemiBold'),
};
