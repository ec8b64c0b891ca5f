export const radius = {card: 28, panel: 20, tile: 14, full: 999} as const;

export const metrics = {
  /** The margin around cards and the gap between them. */
  gutter: 12,
  cardPadding: 20,
  controlHeight: 52,
  touchTarget: 44,
  headerHeight: 56,
  offlineNoticeHeight: 28,
  pressedOpacity: 0.6,
  disabledOpacity: 0.45,
  maxFontScale: 2,
  /** The largest text scale in bars of fixed height. */
  barFontScale: 1.3,
} as const;
