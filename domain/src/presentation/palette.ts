import type { AssessmentStatus, Designation, DuplicateLevel } from '../enumValues';

/** Colors shared by the phone, the dashboard, the hosted pages and the reports. */
export interface Palette {
  accent: string;
  onAccent: string;
  page: string;
  card: string;
  inset: string;
  text: string;
  mutedText: string;
  border: string;
  inputBorder: string;
  success: string;
  warning: string;
  info: string;
  error: string;
  noDamage: string;
  inaccessible: string;
}

export const LIGHT_PALETTE: Palette = {
  accent: '#2463EB',
  onAccent: '#FFFFFF',
  page: '#FFFFFF',
  card: '#F8FAFC',
  inset: '#F1F5F9',
  text: '#1D283A',
  mutedText: '#5C6B7F',
  border: '#E1E7EF',
  inputBorder: '#8492A6',
  success: '#15803D',
  warning: '#B45309',
  info: '#0E7490',
  error: '#DC2828',
  noDamage: '#64748B',
  inaccessible: '#7C3AED',
};

export const DARK_PALETTE: Palette = {
  accent: '#61A6FA',
  onAccent: '#11141D',
  page: '#11141D',
  card: '#171C26',
  inset: '#2A2F3C',
  text: '#E7EBEF',
  mutedText: '#95A1B2',
  border: '#2F3541',
  inputBorder: '#8492A6',
  success: '#2EB860',
  warning: '#F6A823',
  info: '#42DBF0',
  error: '#F87171',
  noDamage: '#95A1B2',
  inaccessible: '#A78BFA',
};

export const DESIGNATION_COLORS: Record<Designation, { background: string; text: string }> = {
  affected: { background: '#0F766E', text: '#FFFFFF' },
  minor: { background: '#FACC15', text: '#1D283A' },
  major: { background: '#C2410C', text: '#FFFFFF' },
  destroyed: { background: '#9F1239', text: '#FFFFFF' },
};

/** A color role that the themes of the phone and the dashboard both define. */
export type StatusTone = 'neutral' | 'info' | 'warning' | 'success';

export const STATUS_TONES: Record<AssessmentStatus, StatusTone> = {
  draft: 'neutral',
  submitted: 'info',
  returned: 'warning',
  approved: 'success',
};

export const DUPLICATE_LEVEL_TONES: Record<DuplicateLevel, StatusTone> = {
  likely: 'warning',
  possible: 'neutral',
};
