import { Appearance, Platform } from 'react-native';

const light = {
  page: '#FAF9F6',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  border: '#E2E8F0',
  inputBorder: '#7C8BA1',
  scrim: 'rgba(11, 30, 63, 0.55)',

  heading: '#0B1E3F',
  text: '#1E293B',
  muted: '#5B6B82',

  /** The fill of main buttons and chosen chips. */
  primary: '#0B1E3F',
  onPrimary: '#FFFFFF',

  /** The navy card, which is navy in both schemes. */
  hero: '#0B1E3F',
  heroLine: '#2C4770',
  onHero: '#FFFFFF',
  onHeroMuted: '#C3CFE2',

  accent: '#FF6B00',
  onAccent: '#0B1E3F',
  accentText: '#C2410C',
  accentTint: '#FFEFEB',

  success: '#047857',
  danger: '#B91C1C',

  /** Signatures, logos, QR codes and pages are black on white in both schemes. */
  paper: '#FFFFFF',
  ink: '#0B1E3F',
};

export type Colour = keyof typeof light;

const dark: Record<Colour, string> = {
  ...light,
  page: '#081225',
  card: '#101E38',
  inset: '#0B172D',
  border: '#24385A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  heading: '#F8FAFC',
  text: '#E2E8F0',
  muted: '#A3B1C6',
  primary: '#E2E8F0',
  onPrimary: '#0B1E3F',
  hero: '#18335C',
  heroLine: '#3A5683',
  accentText: '#FF9A52',
  accentTint: '#3A2213',
  success: '#4ADE9B',
  danger: '#FCA5A5',
};

/** Read once, at launch, so that style sheets stay static. */
export const isDark: boolean = Appearance.getColorScheme() === 'dark';

// Keeps the system's keyboards and pickers in step, should the phone change scheme while the app is open.
if (Platform.OS !== 'web') Appearance.setColorScheme(isDark ? 'dark' : 'light');

export const colours: Record<Colour, string> = isDark ? dark : light;

export type Tone = 'info' | 'warning' | 'success' | 'danger' | 'neutral';

export const tones: Record<Tone, { text: string; fill: string }> = isDark
  ? {
      info: { text: '#8FD3FB', fill: '#0C2F4A' },
      warning: { text: '#FCD980', fill: '#3B2A0B' },
      success: { text: '#7BE8B9', fill: '#0A3328' },
      danger: { text: '#FDB8B8', fill: '#43161B' },
      neutral: { text: '#CBD5E1', fill: '#1D2D4A' },
    }
  : {
      info: { text: '#0369A1', fill: '#E0F2FE' },
      warning: { text: '#92400E', fill: '#FEF3C7' },
      success: { text: '#065F46', fill: '#ECFDF5' },
      danger: { text: '#991B1B', fill: '#FEE2E2' },
      neutral: { text: '#475569', fill: '#EEF2F7' },
    };

/** The sign-in buttons, whose colours their owners set. */
export const brands: Record<'apple' | 'google', { text: string; fill: string; edge: string }> = isDark
  ? {
      apple: { text: '#000000', fill: '#FFFFFF', edge: '#FFFFFF' },
      google: { text: '#E3E3E3', fill: '#131314', edge: '#8E918F' },
    }
  : {
      apple: { text: '#FFFFFF', fill: '#000000', edge: '#000000' },
      google: { text: '#1F1F1F', fill: '#FFFFFF', edge: '#747775' },
    };

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 40 } as const;
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;
export const size = { target: 48, control: 52, tabBar: 64, outline: 1.5, column: 720, wide: 1000 } as const;

export const cardShadow = '0 2px 4px rgba(11, 30, 63, 0.05)';
