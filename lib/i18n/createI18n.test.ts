import en from '~/locales/en';
import tr from '~/locales/tr';

import { createI18n } from './createI18n';

function listTexts(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => listTexts(child, [...path, key]));
}

function getVariablesByKey(resources) {
  const listVariables = (text) =>
    [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count').sort();
  return Object.fromEntries(listTexts(resources).map(([key, text]) => [key, listVariables(text)]));
}

it('has the same keys and variables in both languages', () => {
  expect(getVariablesByKey(tr)).toEqual(getVariablesByKey(en));
});

it('formats a count for the language', () => {
  expect(createI18n('tr').t('connections:siteCount', { count: 1200 })).toBe('1.200 bağlı site');
});

it("leaves template syntax in a user's text as text", () => {
  const name = '$t(common:save) {{name}} <b>';
  expect(createI18n('en').t('sites:form.duplicate', { name })).toContain(name);
});
