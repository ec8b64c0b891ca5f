export type Tone = 'neutral' | 'info' | 'accent' | 'warning' | 'success' | 'danger';

interface ToneColors {
  text: string;
  fill: string;
}

const sharedColors = {
  primary: '#1463D6',
  /** Text and icons on the header, the gradient and `primary`. */
  onBrand: '#FFFFFF',

  dangerFill: '#B4232F',
  scrim: '#05070B99',

  logoLight: '#19A9E8',
  logoDark: '#1B49B8',
  logoShadow: '#10307E',
  chartShares: '#19A9E8',
  chartFollowUps: '#12A672',
  chartWatched: '#7A4BE0',
};

export const lightColors = {
  ...sharedColors,
  header: '#141922',
  gradient: ['#1B49B8', '#1372D8', '#9BD7F2'],
  /** An unselected control on the gradient. */
  brandControl: '#12469F',
  background: '#EEF3F8',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F6FA',
  text: '#141922',
  textMuted: '#5B6678',
  border: '#E3E9F1',
  inputBorder: '#8794A8',
  /** The empty part of a progress bar, on either surface color. */
  track: '#D9E1EC',
  link: '#1463D6',
  favorite: '#D97706',
  shadow: '#14192224',
  tones: {
    neutral: {text: '#4A5567', fill: '#E9EEF5'},
    info: {text: '#0F55BD', fill: '#E2EEFF'},
    accent: {text: '#6234C9', fill: '#EFE8FF'},
    warning: {text: '#8A5200', fill: '#FFF0D6'},
    success: {text: '#0A6F4B', fill: '#DDF6EA'},
    danger: {text: '#B4232F', fill: '#FFE6E8'},
  } satisfies Record<Tone, ToneColors>,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...sharedColors,
  header: '#05070B',
  gradient: ['#12307A', '#0F4C93', '#0D2A4E'],
  brandControl: '#0B2259',
  background: '#0C1017',
  surface: '#181F2B',
  surfaceMuted: '#212A39',
  text: '#F2F5FA',
  textMuted: '#9AA6B8',
  border: '#273142',
  inputBorder: '#62718A',
  track: '#36435A',
  link: '#6AAEFF',
  favorite: '#FFCE7A',
  shadow: '#000000A6',
  tones: {
    neutral: {text: '#B9C3D2', fill: '#273142'},
    info: {text: '#9CC8FF', fill: '#16325A'},
    accent: {text: '#C9B4FF', fill: '#2E2257'},
    warning: {text: '#FFCE7A', fill: '#43300E'},
    success: {text: '#7BE0B6', fill: '#10382A'},
    danger: {text: '#FFA3AB', fill: '#47181D'},
  },
};
