import { detectPlatform } from '~/functions/src/platform/detectPlatform';

import { createPage, HOST, ORIGIN, serveWebsites } from './testWebsite';

const toGenerator = (content) => `<meta name="Generator" content="${content}">`;
const toScript = (url) => `<script src="${url}"></script>`;

async function detectReply(reply) {
  const { dependencies } = await serveWebsites({ [HOST]: { routes: { '/': reply } } });
  return detectPlatform(dependencies, new URL(ORIGIN));
}

describe('detectPlatform', () => {
  it.each([
    ['wordpress', { link: `<${ORIGIN}/wp-json/>; rel="https://api.w.org/"` }],
    ['wordpress', { 'x-pingback': `${ORIGIN}/xmlrpc.php` }],
    ['shopify', { 'x-shopid': '1' }],
    ['shopify', { 'x-shopify-stage': 'production' }],
    ['shopify', { 'set-cookie': '_shopify_y=1' }],
    ['wix', { 'x-wix-request-id': '1' }],
    ['squarespace', { server: 'Squarespace' }],
  ])('finds %s by the header %j', async (platform, headers) => {
    expect(await detectReply({ headers, body: createPage() })).toBe(platform);
  });

  it.each([
    ['wordpress', toGenerator('A theme 2.1') + toGenerator('WordPress 6.8')],
    ['wordpress', '<link rel="https://api.w.org/" href="/wp-json/">'],
    ['wordpress', toGenerator('A theme 2.1') + toScript('/wp-includes/js/a.js')],
    ['wordpress', `<link rel="stylesheet" href="https://cdn.${HOST}/wp-content/a.css">`],
    ['shopify', '<meta name="shopify-digital-wallet" content="/1">'],
    ['shopify', '<script>Shopify.theme = {"id":1};</script>'],
    ['shopify', toScript(`//${HOST}/cdn/shop/t/1/assets/a.js`)],
    ['wix', toGenerator('Wix.com Website Builder')],
    ['wix', toScript('https://static.parastorage.com/a.js')],
    ['squarespace', '<script>Static.SQUARESPACE_CONTEXT = {};</script>'],
    ['squarespace', '<!-- This is Squarespace. -->'],
    ['squarespace', toScript('//assets.squarespace.com/a.js')],
    ['webflow', '<html data-wf-site="1">'],
    ['webflow', toGenerator('Webflow')],
    ['webflow', toScript('https://cdn.prod.website-files.com/a.js')],
    ['webflow', toGenerator('Webflow') + toScript('/wp-content/a.js')],
    ['other', '<p>Open /wp-content/ or edit Shopify.theme = 1</p><a href="/wp-content/a">A</a>'],
    ['other', toScript('https://widgets.example/wp-content/a.js')],
    ['other', '<img src="https://cdn.prod.website-files.com/a.png">'],
  ])('gives %s for %s', async (platform, head) => {
    expect(await detectReply(createPage({ head }))).toBe(platform);
  });

  it('ranks headers above markup', async () => {
    const body = createPage({ head: toScript('/wp-content/a.js') });
    expect(await detectReply({ headers: { 'x-shopid': '1' }, body })).toBe('shopify');
  });

  it.each([
    ['an error', { status: 500 }],
    ['a challenge', '<title>Just a moment...</title>'],
    ['no response', (request) => request.socket.destroy()],
  ])('gives unknown for %s', async (_name, reply) => {
    expect(await detectReply(reply)).toBe('unknown');
  });
});
