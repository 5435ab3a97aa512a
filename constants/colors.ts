const light = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  fill: '#E6E6EC',
  separator: '#CFCFD4',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#000000',
  secondaryText: '#5C5C64',
  accent: '#3F46C8',
  accentFill: '#E7E8FB',
  /** Text and icons on `accent`, `danger` or a section colour. */
  onAccent: '#FFFFFF',
  vermilion: '#C2381A',
  success: '#1A7034',
  successFill: '#DFF3E4',
  danger: '#BA2318',
  dangerFill: '#FCE8E6',
  warning: '#8F4E00',
  warningFill: '#FFF0D6',
  strokeGuide: '#DCDCE3',
  hiragana: '#BE2460',
  katakana: '#0A7083',
  n5: '#297533',
  n4: '#AD4E08',
  n3: '#1862B0',
  n2: '#7B2CBF',
  n1: '#7A5230',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  background: '#000000',
  surface: '#1C1C1E',
  raisedSurface: '#4A4A4F',
  fill: '#2C2C30',
  separator: '#3D3D42',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#FFFFFF',
  secondaryText: '#A8A8B0',
  accent: '#9BA1FF',
  accentFill: '#282A4D',
  onAccent: '#0B0B1A',
  vermilion: '#FF7B5C',
  success: '#62D487',
  successFill: '#15301D',
  danger: '#FF8378',
  dangerFill: '#3B1B18',
  warning: '#FFBE5C',
  warningFill: '#382A10',
  strokeGuide: '#3D3D42',
  hiragana: '#FF8AB5',
  katakana: '#4FD0E3',
  n5: '#78D684',
  n4: '#FFAB5E',
  n3: '#74B9FF',
  n2: '#CDA0FF',
  n1: '#D9B48F',
};

export const PALETTES = { light, dark };
export type ColorScheme = keyof typeof PALETTES;
