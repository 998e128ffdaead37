import { AppError } from '~/contracts/errors';
import { inspectUrlContract } from '~/contracts/inspection';
import type { Language } from '~/contracts/language';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import { callWithGoogleCredentials } from '~/lib/connections/callWithCredentials';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import type { Runtime } from '~/lib/services/runtime';
import type { Site } from '~/lib/sites/site';
import { listSiteIdsByDomain } from '~/lib/sites/siteStore';
import type { TaskState } from '~/lib/tasks/taskStore';

import { insertInspection } from './inspectionStore';
import { resolveInspectionUrl } from './inspectionUrl';

interface InspectionRequest {
  site: Pick<Site, 'id' | 'domain'>;
  link: PropertyLink;
  /** An absolute URL, as `resolveInspectionUrl` returns it. */
  url: string;
  language: Language;
}

export function getInspectionTaskKey(domain: string, url: string): string {
  return `inspection:${domain}:${url}`;
}

/** Asks Google about one URL as a task and stores the answer. A failure stores nothing. */
export function runInspection(
  runtime: Runtime,
  { site, link, url, language }: InspectionRequest
): Promise<TaskState> {
  const { backend, clock, database, tasks } = runtime;
  const { propertyId } = link;

  return tasks.run(getInspectionTaskKey(site.domain, url), async ({ signal }) => {
    await assertAllowed(database, { type: 'useSite', siteId: site.id });
    // A URL from the history can predate a link to a narrower property.
    if ('problem' in resolveInspectionUrl(url, { propertyId, homeUrl: url })) {
      throw new AppError('noAccess', 'url is outside the linked property.');
    }
    const status = await callWithGoogleCredentials(runtime, link, (credentials) =>
      backend.call(inspectUrlContract, { credentials, propertyId, url, language }, { signal })
    );
    await database.runTransaction(async (transaction) => {
      const inspection = { url, language, status, inspectedAtMs: clock.getTimeMs() };
      for (const siteId of await listSiteIdsByDomain(transaction, site.domain)) {
        await insertInspection(transaction, siteId, inspection);
      }
    });
  });
}
