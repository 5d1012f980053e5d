export const lightColors = {
  background: '#F4F7F7',
  surface: '#FFFFFF',
  text: '#1E232C',
  textMuted: '#5B6570',
  divider: '#E1E8E8',
  inputBorder: '#8794A0',
  primary: '#1B7473',
  primaryTint: '#E6F7F7',
  onPrimary: '#FFFFFF',
  /** For graphics only: its contrast is too low for text. */
  accent: '#35C2C1',
  warning: '#A8481F',
  warningTint: '#FFF1EC',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  info: '#1D5FC2',
  infoTint: '#E8F0FF',
  neutral: '#5B6570',
  neutralTint: '#EDF1F1',
  noteBackground: '#FFF4C7',
  noteText: '#3F3410',
  scrim: '#0E171899',
  shadow: '#1E232C12',
  gradientStart: '#D3F1F0',
  gradientEnd: '#FFE7DD',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0E1718',
  surface: '#182526',
  text: '#EEF4F4',
  textMuted: '#9FB0B1',
  divider: '#28393A',
  inputBorder: '#8794A0',
  primary: '#5FD3D2',
  primaryTint: '#143738',
  onPrimary: '#032426',
  accent: '#35C2C1',
  warning: '#FBB196',
  warningTint: '#3A2219',
  danger: '#FF9A94',
  dangerTint: '#3D1C1C',
  info: '#A4C8FF',
  infoTint: '#172A47',
  neutral: '#9FB0B1',
  neutralTint: '#223132',
  noteBackground: '#3F3410',
  noteText: '#FFF4C7',
  scrim: '#000000B3',
  shadow: '#00000040',
  gradientStart: '#143738',
  gradientEnd: '#3A2219',
};

/** A colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'warning' | 'danger' | 'info' | 'neutral';

/** The same in both themes. */
export const illustrationColors = {
  bezel: '#1E232C',
  teal: '#8BE0DD',
  peach: '#FBBDA6',
  yellow: '#FFF1C2',
  blue: '#A4C8FF',
};
