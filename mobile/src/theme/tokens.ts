export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { badge: 6, thumbnail: 8, card: 12, dialog: 16, pill: 999 } as const;

export const BORDER_WIDTHS = { thin: 1, thick: 2, stripe: 4 } as const;

export const ICON_SIZES = { xs: 14, sm: 18, md: 22, lg: 26, xl: 36 } as const;

export const SIZES = {
  severityBar: 3,
  badge: 22,
  stepMarker: 28,
  doubleTapRadius: 32,
  avatar: 40,
  touchTarget: 44,
  input: 48,
  button: 54,
  header: 56,
  tabBar: 56,
  streetRow: 64,
  minStatTileWidth: 64,
  thumbnail: 68,
  illustration: 72,
  minSegmentWidth: 84,
  logo: 88,
  minFieldWidth: 100,
  minLargeStatTileWidth: 100,
  multilineInput: 104,
  positionDot: 18,
  mapPin: 28,
  mapCluster: 40,
  compactScaleBar: 50,
  miniMapHeight: 200,
  shutter: 76,
  photoTileWidth: 144,
  widePhotoTileWidth: 216,
  photoTileImageHeight: 116,
  photoPreviewHeight: 160,
  narrowScreenWidth: 360,
  shortScreenHeight: 640,
  veryShortScreenHeight: 420,
  minHalfWidth: 120,
  maxDialogWidth: 420,
  maxContentWidth: 720,
} as const;

export const OPACITIES = { pressed: 0.65, disabled: 0.45, faint: 0.35 } as const;

export const DURATIONS_MS = {
  transition: 200,
  doubleTap: 350,
  typingPause: 400,
  pulse: 800,
} as const;

/** Toolbars limit the system's text scale, as the platforms' own bars do. */
export const MAX_BAR_FONT_SCALE = 1.25;

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  large: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  largeStrong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  smallStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const;
