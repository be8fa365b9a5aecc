import { Platform } from 'react-native';

export const FONT_FILES = {
  InterMedium: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  InterExtraBold: require('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
};

// The web draws its first frame before the fonts arrive.
const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const face = { regular: family('InterMedium'), bold: family('InterExtraBold') };
