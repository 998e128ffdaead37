import { isPageResource, type PageResource } from '../website/resource';
import { checkAlt } from './checks/checkAlt';
import { checkBrokenLinks } from './checks/checkBrokenLinks';
import { checkCanonical } from './checks/checkCanonical';
import { checkHeadings } from './checks/checkHeadings';
import { checkHttps } from './checks/checkHttps';
import { checkMeta } from './checks/checkMeta';
import { checkRobots } from './checks/checkRobots';
import { checkSitemap } from './checks/checkSitemap';
import { checkTitle } from './checks/checkTitle';
import type { Crawl } from './crawlSite';
import type { Problem } from './problem';

const PAGE_CHECKS = [checkTitle, checkMeta, checkHeadings, checkAlt, checkCanonical];
const SITE_CHECKS = [checkRobots, checkSitemap, checkBrokenLinks, checkHttps];

/** The home page is checked even when it forbids indexing. */
export function listCheckedPages({ home, links }: Crawl): PageResource[] {
  const linkedPages = links.filter(({ state }) => state === 'checked');
  return [home, ...linkedPages.map(({ visit }) => visit.resource).filter(isPageResource)];
}

export function runPageChecks(page: PageResource, crawl: Crawl): Problem[] {
  return PAGE_CHECKS.flatMap((run) => run(page, crawl));
}

export function runChecks(crawl: Crawl): Problem[] {
  return [
    ...listCheckedPages(crawl).flatMap((page) => runPageChecks(page, crawl)),
    ...SITE_CHECKS.flatMap((run) => run(crawl)),
  ];
}
