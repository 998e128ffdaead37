import { createInspectionScope, resolveInspectionUrl } from './inspectionUrl';

const domainScope = createInspectionScope('sc-domain:shop.example', 'https://shop.example/');
const prefixScope = createInspectionScope(
  'https://www.shop.example/blog/',
  'https://shop.example/'
);

describe('in a domain property', () => {
  it.each([
    ['/about', 'https://shop.example/about'],
    ['about', 'https://shop.example/about'],
    ['about.html', 'https://shop.example/about.html'],
    ['products/mug-2.0', 'https://shop.example/products/mug-2.0'],
    ['?page=2', 'https://shop.example/?page=2'],
    ['shop.example', 'https://shop.example/'],
    ['shop.example/About', 'https://shop.example/About'],
    ['//blog.shop.example/a', 'https://blog.shop.example/a'],
    [' <HTTPS://Shop.Example.:443/a?b=C#reviews>\n', 'https://shop.example/a?b=C'],
    ['\u200Ehttps://shop.example/a', 'https://shop.example/a'],
    ['http://www.shop.example:8080/', 'http://www.shop.example:8080/'],
    ['https:/shop.example/a', 'https://shop.example/a'],
    ['/çay fincanı', 'https://shop.example/%C3%A7ay%20fincan%C4%B1'],
    ['/%C3%A7ay', 'https://shop.example/%C3%A7ay'],
    ['/go?to=https://other.example', 'https://shop.example/go?to=https://other.example'],
    ['İÇ.shop.example/a', 'https://xn--i-6fa.shop.example/a'],
  ])('resolves %j', (input, url) => {
    expect(resolveInspectionUrl(input, domainScope)).toEqual({ url });
  });

  it.each([
    ['shop.example.evil.example', 'outsideDomain'],
    ['https://notshop.example/', 'outsideDomain'],
    ['//evil.example/shop.example', 'outsideDomain'],
    ['https://evil.example\\@shop.example/', 'outsideDomain'],
    ['https://shop.example@evil.example/', 'invalid'],
    ['https://', 'invalid'],
    ['https://shop.example:99999/', 'invalid'],
    ['  ', 'empty'],
    ['/a /b', 'severalUrls'],
    ['https://shop.example/a\r\nhttps://shop.example/b', 'severalUrls'],
    ['ftp://shop.example/', 'unsupportedScheme'],
    ['mailto:me@shop.example', 'unsupportedScheme'],
  ])('rejects %j as %s', (input, problem) => {
    expect(resolveInspectionUrl(input, domainScope)).toEqual({ problem });
  });

  it('rejects a URL that is too long once encoded', () => {
    expect(resolveInspectionUrl('ç'.repeat(400), domainScope)).toEqual({ problem: 'tooLong' });
  });

  it('resolves a path against the host that serves the site', () => {
    const scope = createInspectionScope('sc-domain:shop.example', 'https://www.shop.example/en/');
    expect(resolveInspectionUrl('/a', scope)).toEqual({ url: 'https://www.shop.example/a' });
  });

  it('resolves a path against the property when the site lies outside it', () => {
    const scope = createInspectionScope('sc-domain:shop.example', 'https://other.example/');
    expect(resolveInspectionUrl('/a', scope)).toEqual({ url: 'https://shop.example/a' });
  });
});

describe('in a prefix property', () => {
  it.each(['/blog/post', 'www.shop.example/blog/post'])('resolves %s', (input) => {
    expect(resolveInspectionUrl(input, prefixScope)).toEqual({
      url: 'https://www.shop.example/blog/post',
    });
  });

  it.each([
    ['https://shop.example/blog/post', 'outsideHost'],
    ['https://www.shop.example:8443/blog/post', 'outsideHost'],
    ['http://www.shop.example/blog/post', 'outsideScheme'],
    ['/about', 'outsidePath'],
    ['/blogger', 'outsidePath'],
    ['/blog/../about', 'outsidePath'],
  ])('rejects %s as %s', (input, problem) => {
    expect(resolveInspectionUrl(input, prefixScope)).toEqual({ problem });
  });
});
