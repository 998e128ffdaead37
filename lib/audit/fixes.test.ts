import { AUDIT_REASONS } from '~/contracts/auditReasons';
import { createI18n } from '~/lib/i18n/createI18n';
import { GUIDE_PLATFORMS } from '~/lib/platform/guidePlatform';

import { describeIssue, getReasonLabel } from './findingText';
import { formatInstructions, getFix } from './fixes';

const REASONS = Object.keys(AUDIT_REASONS);
const UNRESOLVED_TEXT = /\{\{|reasons\.|guides\.|undefined/;
const i18n = createI18n('en');
const english = i18n.getFixedT('en', 'audit');
const turkish = i18n.getFixedT('tr', 'audit');

describe.each([
  ['English', english],
  ['Turkish', turkish],
])('in %s', (_, t) => {
  it('words every reason for one and for several occurrences', () => {
    const texts = REASONS.flatMap((reason) => [
      getReasonLabel(t, reason),
      ...Object.values(describeIssue(t, { reason, totalCount: 1 })),
      describeIssue(t, { reason, totalCount: 6 }).headline,
    ]);

    expect(texts.filter((text) => UNRESOLVED_TEXT.test(text))).toEqual([]);
  });

  it.each(GUIDE_PLATFORMS)('has at least two well-formed %s steps for every reason', (platform) => {
    const incompleteReasons = REASONS.filter((reason) => {
      const { steps } = getFix(t, reason, platform);
      const hasUnpairedMark = (step) => step.split('**').length % 2 === 0;
      return (
        steps.length < 2 ||
        steps.some((step) => UNRESOLVED_TEXT.test(step) || hasUnpairedMark(step))
      );
    });

    expect(incompleteReasons).toEqual([]);
  });
});

it('translates every step', () => {
  for (const reason of REASONS) {
    for (const platform of GUIDE_PLATFORMS) {
      const englishSteps = getFix(english, reason, platform).steps;
      const turkishSteps = getFix(turkish, reason, platform).steps;

      expect(turkishSteps.filter((step) => !englishSteps.includes(step))).toHaveLength(
        englishSteps.length
      );
    }
  }
});

it('puts what to write among the platform’s own steps', () => {
  expect(formatInstructions(getFix(english, 'metaTooLong', 'webflow')).split('\n')).toEqual([
    'How to fix it in Webflow',
    '1. In the Designer, open Pages and tap the gear beside the page.',
    '2. Under SEO settings, find Meta description.',
    '3. Lead with the main point and trim it to 160 characters.',
    '4. Save, then Publish.',
  ]);
});

it('says when the platform does not let the owner change something', () => {
  expect(getFix(english, 'robotsBlocksGoogle', 'squarespace').note).toMatch(/doesn’t let you edit/);
});

it('gives the general steps for a platform that was not detected', () => {
  expect(getFix(english, 'h1Missing', 'unknown')).toEqual(getFix(english, 'h1Missing', 'other'));
});
