import { getCountryName, listCountryNames } from './countryNames';

it.each([
  ['gbr', 'en', 'United Kingdom'],
  ['usa', 'en', 'United States'],
  ['rus', 'en', 'Russia'],
  ['kor', 'en', 'South Korea'],
  ['usa', 'tr', 'ABD'],
  ['zzz', 'en', undefined],
])('names %s in %s as %s', (code, language, expected) => {
  expect(getCountryName(code, language)).toBe(expected);
});

it.each([
  ['gbr', 'UK'],
  ['gbr', 'İngiltere'],
  ['usa', 'USA'],
  ['tur', 'Turkey'],
  ['deu', 'Almanya'],
])('lets a search for %s use "%s"', (code, name) => {
  expect(listCountryNames(code)).toContain(name);
});
