import { trimPastedText } from './trimPastedText';

it.each([' a b\r\n', '"a b"', '“a b”', '«a b»', '<a b>', '\u200B‘a b’\u00A0'])(
  'trims %j to "a b"',
  (text) => {
    expect(trimPastedText(text)).toBe('a b');
  }
);

it('keeps a closing parenthesis, which can end a URL', () => {
  expect(trimPastedText('/wiki/Glaze_(pottery)')).toBe('/wiki/Glaze_(pottery)');
});

it('trims extra characters in any order with the quotes', () => {
  expect(trimPastedText('("a"),', '(),')).toBe('a');
});
