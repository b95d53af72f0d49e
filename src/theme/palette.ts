export interface Palette {
  dark: boolean;
  primary: string;
  onPrimary: string;
  page: string;
  card: string;
  text: string;
  quiet: string;
  tint: string;
  hairline: string;
  fieldBorder: string;
  danger: string;
  onDanger: string;
  dangerTint: string;
  warning: string;
  warningTint: string;
  scrim: string;
  /** Strongest first. Always shown with a label. */
  chart: readonly [string, string, string, string, string];
}

export const LIGHT: Palette = {
  dark: false,
  primary: '#166114',
  onPrimary: '#ffffff',
  page: '#f6f7f9',
  card: '#ffffff',
  text: '#0f1f12',
  quiet: '#5b6b5e',
  tint: '#edf4ee',
  hairline: 'rgba(22, 97, 20, 0.12)',
  fieldBorder: '#7c8c7f',
  danger: '#a82c2c',
  onDanger: '#ffffff',
  dangerTint: '#f8eeee',
  warning: '#8a5a0f',
  warningTint: '#f8f2e8',
  scrim: 'rgba(15, 31, 18, 0.45)',
  chart: ['#166114', '#2d7a2b', '#4b9b48', '#72be6f', '#a3e2a0'],
};

export const DARK: Palette = {
  dark: true,
  primary: '#8ef05a',
  onPrimary: '#0a100c',
  page: '#0a100c',
  card: '#111a13',
  text: '#f9faf9',
  quiet: '#93a498',
  tint: '#18271c',
  hairline: 'rgba(142, 240, 90, 0.08)',
  fieldBorder: '#5c7062',
  danger: '#ff7070',
  onDanger: '#0a100c',
  dangerTint: '#2c1f1c',
  warning: '#f0c14b',
  warningTint: '#2a2c19',
  scrim: 'rgba(0, 0, 0, 0.65)',
  chart: ['#8ef05a', '#d3f9bd', '#4b9b48', '#a3e2a0', '#2d7a2b'],
};

/** What a piece of text or an icon means. */
export type Tone = 'text' | 'quiet' | 'primary' | 'danger' | 'warning';

export function tintFor(tone: Tone, palette: Palette): string {
  if (tone === 'danger') return palette.dangerTint;
  return tone === 'warning' ? palette.warningTint : palette.tint;
}
