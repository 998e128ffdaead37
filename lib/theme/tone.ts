import type { ColorName } from './tokens';

/** What a colour means. Pair it with an icon or a word: colour never stands alone. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS = {
  neutral: { text: 'muted', fill: 'background', mark: 'muted' },
  accent: { text: 'accent', fill: 'background', mark: 'accent' },
  success: { text: 'success', fill: 'success-fill', mark: 'success-mark' },
  warning: { text: 'warning', fill: 'warning-fill', mark: 'warning-mark' },
  danger: { text: 'danger', fill: 'danger-fill', mark: 'danger-mark' },
} as const satisfies Record<Tone, Record<'text' | 'fill' | 'mark', ColorName>>;

/** Lighthouse's bands, used for every 0–100 score in the app. */
export function getScoreTone(score: number): 'success' | 'warning' | 'danger' {
  if (score >= 90) return 'success';
  return score >= 50 ? 'warning' : 'danger';
}
