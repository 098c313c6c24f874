interface ToneColors {
  /** Solid shapes: bars, dots, filled tiles. */
  fill: string;
  /** The fill at 14%, as a background. */
  tint: string;
  /** Text and icons on the page, a card or the tint. */
  text: string;
}

function createTone(fill: string, text: string): ToneColors {
  return { fill, tint: `${fill}24`, text };
}

export const lightColors = {
  page: '#F5F6F8',
  card: '#FFFFFF',
  inset: '#EEF0F4',
  raised: '#FFFFFF',
  sheet: '#F5F6F8',
  hairline: '#11182712',
  border: '#DDE1E8',
  switchTrack: '#B6BCC8',
  /** The unfilled part of a ring or bar, on the page or a card. */
  track: '#0B1B3B14',
  scrim: '#09090B6B',
  text: '#111827',
  secondaryText: '#5B6472',
  /** A selected chip or a near-black button. */
  contrast: '#111827',
  onContrast: '#FFFFFF',
  badge: '#DC2626',
  /** Content on any tone's fill. */
  onFill: '#FFFFFF',
  onFillSecondary: '#EAF1FE',
  onFillInset: '#0B1B3B38',
  onFillTrack: '#FFFFFF3D',
  cardShadow: '0 6px 16px #0B1B3B12',
  /** Falls below the row only, so it does not darken the row above in the same card. */
  lastRowShadow: '0 14px 14px -8px #0B1B3B12',
  sheetEdge: '0 -1px 0 #FFFFFF24',
  heroShadow: '0 18px 18px -8px #1D61E752',
  tones: {
    primary: createTone('#1D61E7', '#1D4ED8'),
    success: createTone('#16A34A', '#166534'),
    warning: createTone('#D97706', '#92400E'),
    danger: createTone('#DC2626', '#B91C1C'),
    leave: createTone('#0891B2', '#155E75'),
    neutral: createTone('#6B7280', '#4B5563'),
    hr: createTone('#10B981', '#065F46'),
    work: createTone('#F59E0B', '#92400E'),
    lecturers: createTone('#3B82F6', '#1D4ED8'),
    processes: createTone('#8B5CF6', '#6D28D9'),
    pink: createTone('#EC4899', '#9D174D'),
  },
};

export type Colors = typeof lightColors;
export type Tone = keyof Colors['tones'];

export const darkColors: Colors = {
  ...lightColors,
  page: '#09090B',
  card: '#18181B',
  inset: '#27272A',
  raised: '#3F3F46',
  sheet: '#111114',
  hairline: '#FFFFFF14',
  border: '#36363C',
  switchTrack: '#52525B',
  track: '#FFFFFF24',
  scrim: '#000000A6',
  text: '#FAFAFA',
  secondaryText: '#A1A1AA',
  contrast: '#FAFAFA',
  onContrast: '#09090B',
  cardShadow: '0 6px 16px #00000059',
  tones: {
    primary: createTone('#1D61E7', '#60A5FA'),
    success: createTone('#22C55E', '#22C55E'),
    warning: createTone('#F59E0B', '#F59E0B'),
    danger: createTone('#EF4444', '#F87171'),
    leave: createTone('#0891B2', '#22D3EE'),
    neutral: createTone('#8B8B95', '#B4B4BC'),
    hr: createTone('#10B981', '#34D399'),
    work: createTone('#F59E0B', '#FBBF24'),
    lecturers: createTone('#3B82F6', '#60A5FA'),
    processes: createTone('#8B5CF6', '#A78BFA'),
    pink: createTone('#EC4899', '#F472B6'),
  },
};

const CATEGORY_TONES: Tone[] = ['lecturers', 'processes', 'hr', 'work', 'leave', 'pink'];

/** Gives a name the same tone on every screen and device. */
export function getCategoryTone(name: string): Tone {
  let hash = 0;
  for (const character of name) hash = (hash * 31 + character.charCodeAt(0)) % 1033;
  return CATEGORY_TONES[hash % CATEGORY_TONES.length] ?? 'neutral';
}
