import { DAY_MS } from '~/contracts/duration';

import { createFormatter } from './formatter';

const NOW_MS = new Date(2027, 0, 10, 14, 5).getTime();

it.each([
  ['formatDecimal', [1234567.89, 2], '1,234,567.89', '1.234.567,89'],
  ['formatCompact', [880], '880', '880'],
  ['formatCompact', [1200], '1.2K', '1,2 B'],
  ['formatCompact', [12_000], '12K', '12 B'],
  ['formatCompact', [999_950], '1M', '1 Mn'],
  ['formatCompact', [1_240_000_000], '1.2B', '1,2 Mr'],
  ['formatCount', [99_999], '99,999', '99.999'],
  ['formatCount', [128_400], '128K', '128 B'],
  ['formatRatio', [0.027], '2.7%', '%2,7'],
  ['formatPercentChange', [20.4], '+20%', '+%20'],
  ['formatPercentChange', [-31], '−31%', '−%31'],
  ['formatPercentChange', [-0.2], '0%', '%0'],
  ['formatDuration', [240], '240 ms', '240 ms'],
  ['formatDuration', [999.6], '1.0 s', '1,0 sn.'],
  ['formatDayRange', [{ startDay: '2027-01-01', endDay: '2027-01-07' }], '1–7 Jan', '1–7 Oca'],
  [
    'formatDayRange',
    [{ startDay: '2026-12-11', endDay: '2027-01-07' }],
    '11 Dec–7 Jan',
    '11 Ara–7 Oca',
  ],
  [
    'formatDayRange',
    [{ startDay: '2026-01-09', endDay: '2027-01-07' }],
    '9 Jan 2026–7 Jan 2027',
    '9 Oca 2026–7 Oca 2027',
  ],
  ['formatDateTime', [NOW_MS], '10 Jan 2027 14:05', '10 Oca 2027 14:05'],
  ['formatTimestamp', [NOW_MS - 60_000, NOW_MS], '14:04', '14:04'],
  ['formatTimestamp', [NOW_MS - DAY_MS, NOW_MS], '9 Jan 14:05', '9 Oca 14:05'],
])('%s%j is %s in English and %s in Turkish', (method, parameters, english, turkish) => {
  const texts = ['en', 'tr'].map((language) =>
    createFormatter(language)
      [method](...parameters)
      .replaceAll('\u00A0', ' ')
  );
  expect(texts).toEqual([english, turkish]);
});
