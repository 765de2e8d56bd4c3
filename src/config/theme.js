import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const SPACING = { screen: 20, card: 16, gap: 10, section: 24 };
export const RADIUS = { field: 12, card: 16, sheet: 24, header: 30, pill: 999 };
export const TOUCH_TARGET_SIZE = 48;
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 12, 41, 0.22)';

/** How far the tab bar and its raised disc cover the foot of a tab's screen. */
export const TAB_BAR_OVERLAP = 24;

// Each weight is its own family. A fontWeight beside it would select another face on iOS.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function defineFont(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}

const fonts = {
  default: { fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 },
  displayLarge: defineFont('bold', 56, 64, -1),
  displayMedium: defineFont('bold', 44, 52, -1),
  displaySmall: defineFont('bold', 36, 44, -0.6),
  headlineLarge: defineFont('bold', 28, 34, -0.5),
  headlineMedium: defineFont('bold', 22, 28, -0.3),
  headlineSmall: defineFont('bold', 20, 26, -0.2),
  titleLarge: defineFont('bold', 18, 24, -0.2),
  titleMedium: defineFont('semiBold', 16, 22),
  titleSmall: defineFont('semiBold', 15, 20),
  bodyLarge: defineFont('regular', 16, 22),
  bodyMedium: defineFont('regular', 15, 21),
  bodySmall: defineFont('regular', 13, 18),
  labelLarge: defineFont('semiBold', 14, 20),
  labelMedium: defineFont('medium', 13, 18),
  labelSmall: defineFont('medium', 12, 16),
};

const sharedColors = {
  tertiary: '#86DF20',
  onTertiary: '#102400',
  onHeader: '#FFFFFF',
  onHeaderVariant: '#C4D0FF',
  headerSurface: 'rgba(255, 255, 255, 0.12)',
  headerOutline: 'rgba(255, 255, 255, 0.16)',
  headerDecoration: 'rgba(255, 255, 255, 0.07)',
  shadow: '#000000',
  scrim: '#000000',
};

const lightColors = {
  background: '#FFFFFF',
  surface: '#F1F4FF',
  surfaceVariant: '#E5ECFF',
  surfaceRaised: '#FFFFFF',
  onSurface: '#000C29',
  onSurfaceVariant: '#4F587A',
  surfaceDisabled: 'rgba(0, 12, 41, 0.1)',
  onSurfaceDisabled: 'rgba(0, 12, 41, 0.42)',
  primary: '#002682',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D6E3FF',
  onPrimaryContainer: '#001B3D',
  header: '#002682',
  successContainer: '#E8F5D8',
  onSuccessContainer: '#2F6200',
  warningContainer: '#FFEFD5',
  onWarningContainer: '#6B4A00',
  error: '#BA1A1A',
  onError: '#FFFFFF',
  errorContainer: '#FFE4E0',
  onErrorContainer: '#8C0009',
  outline: '#757C9B',
  outlineVariant: '#D5DBEE',
  inverseSurface: '#182248',
  inverseOnSurface: '#F1F4FF',
  inversePrimary: '#A5EC55',
  backdrop: 'rgba(0, 12, 41, 0.5)',
  chartSeries: ['#1E45B5', '#4F9A00', '#B87500', '#B0439B', '#00838F'],
  mapLand: '#EAEFF7',
  mapWater: '#C9DCF7',
  mapRoad: '#FFFFFF',
  mapPark: '#D9EBD0',
};

const darkColors = {
  background: '#070C1F',
  surface: '#121A36',
  surfaceVariant: '#182248',
  surfaceRaised: '#182248',
  onSurface: '#E8ECFF',
  onSurfaceVariant: '#A3ACD1',
  surfaceDisabled: 'rgba(232, 236, 255, 0.12)',
  onSurfaceDisabled: 'rgba(232, 236, 255, 0.42)',
  primary: '#B3C3FF',
  onPrimary: '#001653',
  primaryContainer: '#22347A',
  onPrimaryContainer: '#D6E3FF',
  header: '#001F6B',
  successContainer: '#1C3308',
  onSuccessContainer: '#A5EC55',
  warningContainer: '#3E2D00',
  onWarningContainer: '#FFD27A',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#4A1012',
  onErrorContainer: '#FFDAD6',
  outline: '#7F88AE',
  outlineVariant: '#28325A',
  inverseSurface: '#E8ECFF',
  inverseOnSurface: '#000C29',
  inversePrimary: '#002682',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  chartSeries: ['#8099FF', '#86DF20', '#F2AE14', '#F08BDB', '#4DD0E1'],
  mapLand: '#101830',
  mapWater: '#0A2350',
  mapRoad: '#28325A',
  mapPark: '#14281A',
};

/** Sets every Material 3 role, so that none of Paper's default purple shows. */
function createTheme(baseTheme, schemeColors) {
  const { surfaceRaised } = schemeColors;
  const colors = {
    ...sharedColors,
    ...schemeColors,
    onBackground: schemeColors.onSurface,
    secondary: schemeColors.primary,
    onSecondary: schemeColors.onPrimary,
    secondaryContainer: schemeColors.primaryContainer,
    onSecondaryContainer: schemeColors.onPrimaryContainer,
    tertiaryContainer: schemeColors.successContainer,
    onTertiaryContainer: schemeColors.onSuccessContainer,
    charge: schemeColors.chartSeries[1],
    elevation: {
      level0: 'transparent',
      level1: surfaceRaised,
      level2: surfaceRaised,
      level3: surfaceRaised,
      level4: surfaceRaised,
      level5: surfaceRaised,
    },
  };
  return { ...baseTheme, colors, fonts };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

/** Each tone names a background colour of the theme and the colour of the content on it. */
export const TONES = {
  primary: { background: 'primary', content: 'onPrimary' },
  accent: { background: 'tertiary', content: 'onTertiary' },
  info: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  success: { background: 'successContainer', content: 'onSuccessContainer' },
  warning: { background: 'warningContainer', content: 'onWarningContainer' },
  error: { background: 'errorContainer', content: 'onErrorContainer' },
};
