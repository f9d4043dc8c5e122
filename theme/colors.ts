/** The light and dark colours. Each text colour has a contrast of 4.5 on `page` and on `panel`. */
export const light = {
  page: '#F4EEE3',
  panel: '#FFFFFF',
  panelEdge: 'transparent',
  /** Quiet controls and tracks, on the page or on a panel. */
  wash: 'rgba(12,37,71,0.07)',
  line: 'rgba(12,37,71,0.1)',
  fieldEdge: '#7F92A8',
  frost: '#FCFAF6',
  heading: '#0C2547',
  body: '#1F3354',
  muted: '#4F6885',
  accent: '#0E6B93',
  accentFill: '#1C93C4',
  accentWash: '#E4F4FB',
  onAccent: '#FFFFFF',
  air: '#9A5B0B',
  water: '#2468AB',
  verified: '#3D6F36',
  danger: '#B53C38',
  dangerWash: '#FBEAE8',
  caution: '#7D4905',
  cautionWash: '#FBE9C8',
  /** The card that appears when there is news. What is on it takes the dark colours. */
  news: '#0A1936',
  newsEnd: '#10335C',
  night: 'rgba(12,37,71,0.07)',
  flat: '#CBD3DD',
  poor: '#98A8BA',
  fair: '#86CDEA',
  good: '#1C93C4',
  great: '#0B4A7A',
};

export type Colors = typeof light;
export type Tone = keyof Colors;

export const dark: Colors = {
  page: '#0A1936',
  panel: '#0C2547',
  panelEdge: 'rgba(255,255,255,0.12)',
  wash: 'rgba(255,255,255,0.11)',
  line: 'rgba(255,255,255,0.12)',
  fieldEdge: 'rgba(255,255,255,0.4)',
  frost: '#182D50',
  heading: '#FFFFFF',
  body: 'rgba(255,255,255,0.9)',
  muted: 'rgba(255,255,255,0.75)',
  accent: '#3FC1EF',
  accentFill: '#3FC1EF',
  accentWash: '#123C63',
  onAccent: '#0A1936',
  air: '#E8A94E',
  water: '#6FAEE8',
  verified: '#7BB570',
  danger: '#F0938F',
  dangerWash: '#3A2740',
  caution: '#F4C87B',
  cautionWash: '#34323A',
  news: '#0F3F68',
  newsEnd: '#0C2F55',
  night: 'rgba(0,0,0,0.28)',
  flat: '#3A4F6C',
  poor: '#66799A',
  fair: '#2478A8',
  good: '#3FC1EF',
  great: '#C2F0FF',
};

/** The same in both looks: behind sheets, full-screen photos and the camera. */
export const SCRIM = '#050D1D';
