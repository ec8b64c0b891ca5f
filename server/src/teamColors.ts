export const teamColorNames = [
  'blue',
  'teal',
  'green',
  'orange',
  'red',
  'pink',
  'purple',
  'charcoal',
] as const;

export type TeamColorName = (typeof teamColorNames)[number];

export const DEFAULT_TEAM_COLOR: TeamColorName = 'blue';

interface TeamColor {
  /** Behind white text, and as text on `tint` or a light background. */
  primary: string;
  tint: string;
  /** As text on `darkTint` or a dark background. */
  darkText: string;
  darkTint: string;
}

/** The colors of recipient pages and preview cards. A test checks each pair for WCAG AA contrast. */
export const teamColors: Record<TeamColorName, TeamColor> = {
  blue: {primary: '#1463D6', tint: '#E2EEFF', darkText: '#9CC8FF', darkTint: '#16325A'},
  teal: {primary: '#0B6E78', tint: '#DBF3F5', darkText: '#7FDCE4', darkTint: '#103A41'},
  green: {primary: '#0B7049', tint: '#DCF5E8', darkText: '#7FE0B0', darkTint: '#123B2D'},
  orange: {primary: '#A8480B', tint: '#FFEBDA', darkText: '#FFBC8A', darkTint: '#472A17'},
  red: {primary: '#B9262B', tint: '#FFE6E4', darkText: '#FFADA8', darkTint: '#4C2026'},
  pink: {primary: '#B81D68', tint: '#FFE4F0', darkText: '#FFA8CF', darkTint: '#4A1E38'},
  purple: {primary: '#6234C9', tint: '#EDE6FF', darkText: '#C9B5FF', darkTint: '#30245C'},
  charcoal: {primary: '#3B4658', tint: '#E6EAF0', darkText: '#CBD4E1', darkTint: '#2A3444'},
};
