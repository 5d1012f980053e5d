// One import per weight keeps the other weights out of the bundle.
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Urbanist_500Medium } from '@expo-google-fonts/urbanist/500Medium';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';
import { Urbanist_800ExtraBold } from '@expo-google-fonts/urbanist/800ExtraBold';

export const fontAssets = {
  Urbanist_500Medium,
  Urbanist_700Bold,
  Urbanist_800ExtraBold,
  ...MaterialIcons.font,
};

const MEDIUM = 'Urbanist_500Medium';
const BOLD = 'Urbanist_700Bold';
const EXTRA_BOLD = 'Urbanist_800ExtraBold';

export const typography = {
  page: { fontFamily: EXTRA_BOLD, fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: BOLD, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: BOLD, fontSize: 20, lineHeight: 25 },
  header: { fontFamily: BOLD, fontSize: 18, lineHeight: 22 },
  label: { fontFamily: BOLD, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 19 },
  detailBold: { fontFamily: BOLD, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: BOLD, fontSize: 13, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof typography;

/** A line height misplaces the text of an input on iOS. The field draws its own focus ring. */
export const inputTypography = {
  fontFamily: MEDIUM,
  fontSize: 17,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;
