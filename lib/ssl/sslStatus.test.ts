import { DAY_MS } from '~/contracts/duration';
import { createI18n } from '~/lib/i18n/createI18n';

import { getSslStatus } from './sslStatus';
import { describeSslCheck } from './sslText';

const NOW_MS = Date.UTC(2027, 0, 10);

const createCheck = (fields) => ({
  siteId: 'site',
  fetchError: null,
  httpStatus: 200,
  certExpiresAtMs: NOW_MS + 60 * DAY_MS,
  certIssuer: 'Example CA',
  certProblem: null,
  checkedAtMs: NOW_MS,
  ...fields,
});
const createExpiry = (durationMs) => ({ certExpiresAtMs: NOW_MS + durationMs });

it.each([
  ['14 days and a second left', createExpiry(14 * DAY_MS + 1000), 'valid', 'pass'],
  ['exactly 14 days left', createExpiry(14 * DAY_MS), 'expiring', 'warn'],
  ['a second left', createExpiry(1000), 'expiring', 'warn'],
  ['no time left', createExpiry(0), 'expired', 'fail'],
  ['an expiry that only the server saw', { certProblem: 'expired' }, 'expired', 'fail'],
  [
    'the wrong host and 5 days left',
    { ...createExpiry(5 * DAY_MS), certProblem: 'wrongHost' },
    'wrongHost',
    'fail',
  ],
  ['an incomplete chain', { certProblem: 'incompleteChain' }, 'incompleteChain', 'warn'],
  ['no certificate', { certExpiresAtMs: null }, 'noHttps', 'fail'],
  ['status 403', { httpStatus: 403 }, 'valid', 'pass'],
  ['status 404', { httpStatus: 404 }, 'errorStatus', 'warn'],
  ['status 500', { httpStatus: 500 }, 'errorStatus', 'warn'],
  ['no response', { fetchError: 'timeout', certExpiresAtMs: null }, 'unreachable', 'fail'],
])('rates a check with %s', (_, fields, state, severity) => {
  expect(getSslStatus(createCheck(fields), NOW_MS)).toMatchObject({ state, severity });
});

it('rounds the days left up', () => {
  expect(getSslStatus(createCheck(createExpiry(10 * DAY_MS - 1000)), NOW_MS).daysLeft).toBe(10);
});

it('counts a stored check down as time passes', () => {
  const check = createCheck(createExpiry(20 * DAY_MS));

  expect(getSslStatus(check, NOW_MS + 7 * DAY_MS)).toMatchObject({
    state: 'expiring',
    daysLeft: 13,
  });
});

it('does not report an expiry from a check that is months old', () => {
  expect(getSslStatus(createCheck(), NOW_MS + 90 * DAY_MS).state).toBe('valid');
});

it('names no number of days for an old check of an expiring certificate', () => {
  const t = createI18n('en').getFixedT('en', 'ssl');
  const check = createCheck(createExpiry(10 * DAY_MS));

  expect(describeSslCheck(t, check, NOW_MS + 8 * DAY_MS).badge).toBe('SSL unknown');
});

it.each([
  ['en', createExpiry(10 * DAY_MS), 'SSL 10 days'],
  ['en', createExpiry(1000), 'SSL 1 day'],
  ['tr', createExpiry(10 * DAY_MS), 'SSL 10 gün'],
  ['en', { fetchError: 'hostNotFound' }, 'Unreachable'],
])('words the badge in %s for %j', (language, fields, expectedBadge) => {
  const t = createI18n(language).getFixedT(language, 'ssl');

  expect(describeSslCheck(t, createCheck(fields), NOW_MS).badge).toBe(expectedBadge);
});
