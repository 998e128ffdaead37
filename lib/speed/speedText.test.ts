import { createI18n } from '~/lib/i18n/createI18n';
import { createFormatter } from '~/lib/i18n/formatter';

import { createSpeedText } from './speedText';

const createText = (language) =>
  createSpeedText(createI18n(language).getFixedT(language, 'speed'), createFormatter(language));
const english = createText('en');
const turkish = createText('tr');

const GOOD_LAB = { lcp: 1200, cls: 0, fcp: 900, tbt: 190, speedIndex: 1500 };

it.each([
  ['lcp', 2500, '2.5\u00A0s'],
  ['lcp', 2530, '2,530\u00A0ms'],
  ['tbt', 0, '0\u00A0ms'],
  ['tbt', 201, '201\u00A0ms'],
  ['cls', 0.1, '0.10'],
  ['cls', 0.103, '0.103'],
])('formats %s %d so that it agrees with its rating', (metric, value, expectedText) => {
  expect(english.formatMetric(metric, value)).toBe(expectedText);
});

it('explains the score by its weakest metric', () => {
  expect(english.describeScore({ score: 60, lab: { ...GOOD_LAB, lcp: 2600, tbt: 900 } })).toEqual({
    verdict: 'A little slow',
    sentence: 'The page ignores taps for 900\u00A0ms while loading.',
  });
});

it('explains the score by LCP when every metric is good', () => {
  expect(english.describeScore({ score: 98, lab: GOOD_LAB }).sentence).toBe(
    'Main content takes 1.2\u00A0s to appear.'
  );
});

it('gives a null score no rating', () => {
  expect(english.describeScore({ score: null, lab: GOOD_LAB }).verdict).toBe('No score');
});

it('words one stored improvement in either language', () => {
  const improvement = {
    auditId: 'image-delivery-insight',
    metricSavings: { metric: 'lcp', value: 1200 },
    byteSavings: 2048,
  };
  expect(english.describeImprovement(improvement)).toMatchObject({
    title: 'Make images lighter',
    savings: ['Saves about 1.2\u00A0s', '2\u00A0KB lighter'],
  });
  expect(turkish.describeImprovement(improvement)).toMatchObject({
    title: 'Görselleri hafifletin',
    savings: ['Yaklaşık 1,2\u00A0sn. kazandırır', '2\u00A0KB daha az veri'],
  });
});

it.each(['future-insight', 'constructor'])(
  'words the unknown audit %s by its metric',
  (auditId) => {
    const metricSavings = { metric: 'cls', value: 0.12 };
    expect(
      english.describeImprovement({ auditId, metricSavings, byteSavings: null })
    ).toMatchObject({
      title: 'Keep the layout steady',
      savings: ['Cuts layout shifts by 0.12'],
    });
  }
);
