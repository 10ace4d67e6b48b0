export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { chip: 10, card: 14, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, button: 52, sequenceBadge: 32 };

export const shadows = {
  card: '0 1px 2px rgba(16, 24, 40, 0.06)',
  floating: '0 4px 16px rgba(6, 11, 20, 0.22)',
};

export const ANIMATION_DURATION_MS = 180;

/** Caps font scaling in bars and badges, whose height cannot follow the text. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  timer: createTextStyle(fonts.bold, 52, 60, -1),
  display: createTextStyle(fonts.bold, 36, 44, -0.7),
  total: createTextStyle(fonts.bold, 28, 34, -0.5),
  title: createTextStyle(fonts.bold, 24, 30, -0.4),
  heading: createTextStyle(fonts.bold, 20, 26, -0.3),
  subheading: createTextStyle(fonts.semiBold, 18, 24, -0.1),
  rowTitle: createTextStyle(fonts.semiBold, 16, 22),
  reading: createTextStyle(fonts.regular, 16, 24),
  body: createTextStyle(fonts.regular, 15, 21),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 21),
  control: createTextStyle(fonts.medium, 14, 20),
  controlStrong: createTextStyle(fonts.semiBold, 14, 20),
  secondary: createTextStyle(fonts.regular, 13, 18),
  label: createTextStyle(fonts.semiBold, 13, 18),
  chip: createTextStyle(fonts.semiBold, 12, 16),
};

/** The tone (a color name that also has a `<tone>Tint`) and icon of each assignment status. */
export const STATUS_APPEARANCE = {
  pending: { tone: 'primary', icon: 'circle-outline' },
  in_progress: { tone: 'warning', icon: 'progress-clock' },
  completed: { tone: 'success', icon: 'check-circle' },
  skipped: { tone: 'neutral', icon: 'debug-step-over' },
};
