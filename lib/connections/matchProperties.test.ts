import {
  findExactProperty,
  getPropertyName,
  listImportableProperties,
  rankProperties,
} from './matchProperties';

function createProperty(id) {
  const isDomain = id.startsWith('sc-domain:');
  const url = isDomain ? `https://${id.replace('sc-domain:', '')}/` : id;
  return { id, url, host: new URL(url).hostname, kind: isDomain ? 'domain' : 'prefix' };
}

const getIds = (properties) => properties.map(({ id }) => id);

it('ranks the domain property, then prefixes, www variants and subdirectories', () => {
  const expectedIds = [
    'sc-domain:example.com',
    'https://example.com/',
    'https://www.example.com/',
    'http://example.com/',
    'https://example.com/blog/',
  ];
  const properties = expectedIds.toReversed().map(createProperty);
  expect(getIds(rankProperties('example.com', properties).matching)).toEqual(expectedIds);
});

it('does not match a domain that only ends like the site', () => {
  const properties = [createProperty('sc-domain:example.com')];
  expect(rankProperties('notexample.com', properties).matching).toEqual([]);
});

it.each(['sc-domain:example.com', 'https://blog.example.com/en/'])(
  'does not link blog.example.com to %s without asking',
  (id) => {
    expect(findExactProperty('blog.example.com', [createProperty(id)])).toBeNull();
  }
);

it('imports one property a domain and prefers the domain property', () => {
  const properties = ['https://www.a.example/', 'sc-domain:a.example'].map(createProperty);
  expect(getIds(listImportableProperties(properties, []))).toEqual(['sc-domain:a.example']);
});

it('does not import a domain that is already a site under its www variant', () => {
  const properties = [createProperty('sc-domain:a.example')];
  expect(listImportableProperties(properties, ['www.a.example'])).toEqual([]);
});

it.each([
  ['sc-domain:xn--rnek-4qa.com.tr', 'örnek.com.tr'],
  ['https:example.com:443', 'https://example.com/'],
  ['https://example.com/shop/', 'https://example.com/shop/'],
])('names the property %s as %s', (id, expectedName) => {
  expect(getPropertyName(id)).toBe(expectedName);
});
