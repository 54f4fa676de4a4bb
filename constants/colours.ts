const dark = {
  canvas: '#121215',
  card: '#1C1C21',
  raised: '#26262B',
  border: '#2B2B32',
  /** Outlines of controls, which need 3:1 against the card. */
  outline: '#787883',
  text: '#E4E4E7',
  muted: '#A1A1AA',
  accent: '#6366F1',
  accentText: '#939CFA',
  accentSoft: '#25254A',
  accentFill: '#5B5EEB',
  done: '#10B981',
  doneText: '#34D399',
  doneFill: '#047857',
  warning: '#F59E0B',
  warningText: '#FBBF24',
  warningSoft: '#2E2515',
  danger: '#EF4444',
  dangerText: '#F87171',
  dangerSoft: '#27191D',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
};

export type Colours = typeof dark;
export type ColourName = Exclude<keyof Colours, 'shadow'>;

const light: Colours = {
  canvas: '#FAFAFA',
  card: '#FFFFFF',
  raised: '#F3F4F6',
  border: '#E2E8F0',
  outline: '#858C99',
  text: '#111827',
  muted: '#4B5563',
  accent: '#4F46E5',
  accentText: '#4F46E5',
  accentSoft: '#EEF0FF',
  accentFill: '#4F46E5',
  done: '#059669',
  doneText: '#047857',
  doneFill: '#047857',
  warning: '#D97706',
  warningText: '#A14A08',
  warningSoft: '#FFF7E6',
  danger: '#DC2626',
  dangerText: '#C81E1E',
  dangerSoft: '#FFF6F6',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  backdrop: 'rgba(17, 24, 39, 0.4)',
  shadow: '0 6px 20px rgba(17, 24, 39, 0.12)',
};

export const COLOURS = { light, dark };

/** Colours for habits, categories and block kinds. Each carries a white tick and shows on both grounds. */
export const SWATCHES = {
  Indigo: '#6366F1',
  Teal: '#0D9488',
  Amber: '#D97706',
  Pink: '#DB2777',
  Blue: '#0284C7',
  Green: '#16A34A',
  Purple: '#A855F7',
  Slate: '#6B7A90',
} as const;

/** Goes round the swatches, so that each new habit or category differs from the last. */
export function swatchAt(index: number): string {
  const swatches = Object.values(SWATCHES);
  return swatches[index % swatches.length] ?? SWATCHES.Indigo;
}
