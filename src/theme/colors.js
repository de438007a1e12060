const sharedColors = {
  accent: '#F5B429',
  onAccent: '#111827',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D5E0EA',
  scrim: 'rgba(8, 15, 22, 0.6)',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  header: '#233E55',
  titleBar: '#5D768B',
  headerControl: '#4A6072',
  heroControl: '#1B3042',
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceVariant: '#ECF1F7',
  border: '#E1E6EC',
  outline: '#B4C0CC',
  text: '#111827',
  textSecondary: '#566170',
  primary: '#233E55',
  onPrimary: '#FFFFFF',
  neutral: '#566170',
  neutralContainer: '#ECF1F7',
  info: '#145DA0',
  infoContainer: '#E3EDFD',
  success: '#12722F',
  successContainer: '#E2F6E9',
  warning: '#A84300',
  warningContainer: '#FFEEDB',
  error: '#B8141D',
  errorContainer: '#FDE4E5',
};

export const darkColors = {
  ...sharedColors,
  header: '#14232F',
  titleBar: '#243A4C',
  headerControl: '#1C2F3F',
  heroControl: '#0D161E',
  background: '#0D161E',
  surface: '#182530',
  surfaceVariant: '#223443',
  border: '#2A3B49',
  outline: '#4A6072',
  text: '#EEF3F7',
  textSecondary: '#A5B4C2',
  primary: '#A9CDEE',
  onPrimary: '#0D161E',
  neutral: '#A5B4C2',
  neutralContainer: '#223443',
  info: '#8FC2F5',
  infoContainer: '#17334F',
  success: '#79D69A',
  successContainer: '#143523',
  warning: '#FFB877',
  warningContainer: '#40290F',
  error: '#FF9BA0',
  errorContainer: '#471A1E',
};

/** @typedef {'neutral' | 'info' | 'success' | 'warning' | 'error'} Tone */

/** Returns the background on which text in the color `tone` is readable. */
export function getContainerColor(colors, tone) {
  return colors[`${tone}Container`];
}
