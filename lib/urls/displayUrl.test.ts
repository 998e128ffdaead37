import {
  getBreadcrumb,
  getDisplayPath,
  getDisplayUrl,
  getFileName,
  getShortUrl,
  parseWebUrl,
} from './displayUrl';

it.each(['javascript:alert(1)', 'tel:123', 'sitepano://oauth', 'data:text/html,x', '/about', ''])(
  'refuses %j as a web URL',
  (text) => {
    expect(parseWebUrl(text)).toBeNull();
  }
);

it('decodes a path and keeps its query', () => {
  expect(getDisplayPath('https://shop.example/%C3%BCr%C3%BCn?sayfa=2')).toBe('/ürün?sayfa=2');
});

it('keeps a path that is not encoded as UTF-8', () => {
  expect(getDisplayPath('https://shop.example/%FCr%FCn')).toBe('/%FCr%FCn');
});

it('prints a breadcrumb with a Unicode domain', () => {
  expect(getBreadcrumb('https://xn--rnek-4qa.example/products/mug/')).toBe(
    'örnek.example › products › mug'
  );
});

it('names an image by its file', () => {
  expect(getFileName('https://cdn.example/img/blue%20mug.jpg?w=400')).toBe('blue mug.jpg');
});

it('shows the hostname and path in Unicode', () => {
  expect(getDisplayUrl('https://xn--rnek-4qa.example/%C3%A7ay')).toBe('https://örnek.example/çay');
});

it('keeps a path that cannot be decoded', () => {
  expect(getDisplayUrl('https://shop.example/100%')).toBe('https://shop.example/100%');
});

it.each([
  ['https://shop.example/a?b', '/a?b'],
  ['http://shop.example/a', 'http://shop.example/a'],
])('shortens %s to %s', (url, expected) => {
  expect(getShortUrl(url, 'https://shop.example/')).toBe(expected);
});
