const sharedColors = {
  primary: '#0065F4',
  onPrimary: '#FFFFFF',
  header: '#0A2A5E',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C5D8F7',
  onHeaderWarning: '#FFD3A1',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  heroMiddle: '#0B3F96',
  heroBottom: '#1470F0',
  skylineNear: '#0B2C63',
  skylineFar: '#0E387C',
  skylineRoof: '#081F47',
  skylineWindow: 'rgba(255, 255, 255, 0.13)',
  accent: '#FACC15',
  badge: '#D92D20',
  destructive: '#B3261E',
  /** The fill of the Offline banner and of toasts. */
  inverse: '#3A4252',
  onInverseSuccess: '#6FDB96',
  onInverseError: '#FFB4AB',
  fieldBorder: '#838EA1',
  backdrop: 'rgba(8, 12, 22, 0.6)',
  /** Surfaces that stay white in the dark theme: QR codes, the logo and the pills on the hero. */
  white: '#FFFFFF',
  onWhite: '#1B2230',
  onWhiteLink: '#0851C5',
  black: '#000000',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  page: '#F4F6FA',
  card: '#FFFFFF',
  hairline: '#E4E8EF',
  text: '#1B2230',
  muted: '#5D6675',
  link: '#0851C5',
  linkTint: '#E6F1FF',
  success: '#007A2D',
  successTint: '#E8F9EE',
  warning: '#9B4E03',
  warningTint: '#FFF4E6',
  error: '#B3261E',
  errorTint: '#FDEDED',
  track: '#E8ECF3',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  page: '#0D1320',
  card: '#182133',
  hairline: '#27324A',
  text: '#F2F5FA',
  muted: '#A3AEC2',
  link: '#8CC2FF',
  linkTint: '#12305E',
  success: '#6FDB96',
  successTint: '#0F2B18',
  warning: '#FFBE7A',
  warningTint: '#3B2206',
  error: '#FFB4AB',
  errorTint: '#3F1414',
  track: '#222D44',
};

/** The foreground and background of chips, icon tiles and notices. */
export const TONES = {
  info: { foreground: 'link', background: 'linkTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  neutral: { foreground: 'muted', background: 'track' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
