import { createFileReply, type Route } from './website';

export interface PageDefinition {
  path: string;
  /** The text of the links to this page. */
  label: string;
  title: string;
  description?: string;
  /** The default is one H1 with the label. */
  headings?: string[];
  /** Alt text by file name; null leaves the attribute out. */
  images?: Record<string, string | null>;
  /** Link text by href, besides the navigation. */
  links?: Record<string, string>;
  /** More markup. */
  head?: string;
  body?: string;
}

export interface SiteDefinition {
  pages: PageDefinition[];
  language?: string;
  /** The platform's markup, in every page's head. */
  head?: string;
  headers?: Record<string, string>;
}

function renderLinks(links: [string, string][]): string {
  return links.map(([href, text]) => `<a href="${href}">${text}</a>`).join('\n');
}

function renderPage(origin: string, site: SiteDefinition, page: PageDefinition): string {
  const { path, label, title, description, headings = [label], images = {}, links = {} } = page;
  const imageTags = Object.entries(images).map(
    ([fileName, alt]) => `<img src="/images/${fileName}"${alt === null ? '' : ` alt="${alt}"`}>`
  );
  return `<!doctype html>
<html lang="${site.language ?? 'en'}">
<head>
<meta charset="utf-8">
<title>${title}</title>
${description ? `<meta name="description" content="${description}">` : ''}
<link rel="canonical" href="${origin}${path}">
${site.head ?? ''}${page.head ?? ''}
</head>
<body>
<nav>${renderLinks(site.pages.map((target) => [target.path, target.label]))}</nav>
<main>
${headings.map((heading) => `<h1>${heading}</h1>`).join('\n')}
<p>${description ?? title}</p>
${imageTags.join('\n')}
${renderLinks(Object.entries(links))}
${page.body ?? ''}
</main>
</body>
</html>`;
}

export function renderSitemap(urls: string[]): string {
  const entries = urls.map((url) => `<url><loc>${url}</loc></url>`).join('\n');
  return `<?xml version="1.0" encoding="UTF-8"?>
<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${entries}</urlset>`;
}

/** The pages of `site`, with a robots.txt and a sitemap. */
export function renderSite(origin: string, site: SiteDefinition): Record<string, Route> {
  const sitemap = renderSitemap(site.pages.map(({ path }) => origin + path));
  const robots = `User-agent: *\nDisallow: /checkout\n\nSitemap: ${origin}/sitemap.xml\n`;
  const pageRoutes = site.pages.map((page) => [
    page.path,
    { headers: site.headers, body: renderPage(origin, site, page) },
  ]);
  return {
    ...Object.fromEntries(pageRoutes),
    '/robots.txt': createFileReply('text/plain', robots),
    '/sitemap.xml': createFileReply('application/xml', sitemap),
  };
}
