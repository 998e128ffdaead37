import { getDisplayDomain, parseDomain } from './parseDomain';

describe('parseDomain', () => {
  it.each([
    'Example.COM',
    ' https://example.com/shop?x=1 ',
    'example.com.',
    'sc-domain:example.com',
    'HTTP://example.com:8080#top',
    'https//example.com',
    '"example.com",',
    '<https://example.com>',
    '\u200Bexample.com\r\n',
    'ｅｘａｍｐｌｅ。com',
    'example.com/?email=a@b.example',
  ])('reads %j as example.com', (input) => {
    expect(parseDomain(input)).toEqual({ domain: 'example.com' });
  });

  it('keeps www', () => {
    expect(parseDomain('www.example.com')).toEqual({ domain: 'www.example.com' });
  });

  it('lowercases a dotted capital İ to i', () => {
    expect(parseDomain('İSTANBUL.com')).toEqual({ domain: 'istanbul.com' });
  });

  it('stores an international name as punycode', () => {
    expect(parseDomain('örnek.com.tr')).toEqual({ domain: 'xn--rnek-4qa.com.tr' });
  });

  it('composes a decomposed letter before encoding it', () => {
    expect(parseDomain('o\u0308rnek.com.tr')).toEqual({ domain: 'xn--rnek-4qa.com.tr' });
  });

  it('accepts an international top-level domain', () => {
    expect(parseDomain('Пример.РФ')).toEqual({ domain: 'xn--e1afmkfd.xn--p1ai' });
  });

  it.each([
    ['  ', 'empty'],
    ['https://', 'empty'],
    ['info@example.com', 'emailAddress'],
    ['mailto:info@example.com', 'emailAddress'],
    ['203.0.113.7', 'ipAddress'],
    ['http://[2001:db8::1]/', 'ipAddress'],
    ['2001:db8::1', 'ipAddress'],
    ['example', 'missingDot'],
    ['www.example', 'missingDot'],
    ['example.com example.org', 'containsSpace'],
    ['ftp://example.com', 'unsupportedScheme'],
    [`${'a.'.repeat(130)}com`, 'tooLong'],
    ['example..com', 'invalid'],
    ['example,com', 'invalid'],
    ['-example.com', 'invalid'],
  ])('refuses %j as %s', (input, problem) => {
    expect(parseDomain(input)).toEqual({ problem });
  });
});

describe('getDisplayDomain', () => {
  it('shows punycode in Unicode', () => {
    expect(getDisplayDomain('xn--rnek-4qa.com.tr')).toBe('örnek.com.tr');
  });

  it('leaves a label that is not valid punycode as it is', () => {
    expect(getDisplayDomain('xn--9.com')).toBe('xn--9.com');
  });
});
