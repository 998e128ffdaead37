import {
  getKeywordPagesContract,
  getTopQueriesContract,
  type PageFigures,
  type TopQueries,
} from '~/contracts/search';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import {
  callWithCredentials,
  callWithGoogleCredentials,
} from '~/lib/connections/callWithCredentials';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import type { Runtime } from '~/lib/services/runtime';

export async function fetchKeywordPages(
  runtime: Runtime,
  link: PropertyLink,
  keyword: string
): Promise<PageFigures[]> {
  await assertAllowed(runtime.database, { type: 'useSite', siteId: link.siteId });
  const { pages } = await callWithGoogleCredentials(runtime, link, (credentials) =>
    runtime.backend.call(getKeywordPagesContract, {
      credentials,
      propertyId: link.propertyId,
      keyword,
    })
  );
  return pages;
}

/** The engine searches all of the site's queries for `searchText`, not only the top hundred. */
export async function fetchTopQueries(
  runtime: Runtime,
  link: PropertyLink,
  searchText: string
): Promise<TopQueries> {
  await assertAllowed(runtime.database, { type: 'useSite', siteId: link.siteId });
  return callWithCredentials(runtime, link, (credentials) =>
    runtime.backend.call(getTopQueriesContract, {
      credentials,
      propertyId: link.propertyId,
      searchText: searchText || undefined,
    })
  );
}
