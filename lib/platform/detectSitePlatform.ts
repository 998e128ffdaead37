import { detectPlatformContract } from '~/contracts/platform';
import type { Runtime } from '~/lib/services/runtime';
import type { Site } from '~/lib/sites/site';
import { findSite, setDetectedPlatform } from '~/lib/sites/siteStore';
import type { TaskState } from '~/lib/tasks/taskStore';

export function getPlatformTaskKey({ id, domain }: Pick<Site, 'id' | 'domain'>): string {
  return `platform:${id}:${domain}`;
}

/** Does nothing once the platform is known, because that may be the user's correction. */
export function detectSitePlatform(
  runtime: Pick<Runtime, 'backend' | 'database' | 'tasks'>,
  site: Pick<Site, 'id' | 'domain'>
): Promise<TaskState> {
  const { backend, database, tasks } = runtime;
  return tasks.run(getPlatformTaskKey(site), async ({ signal }) => {
    if ((await findSite(database, site.id))?.platform !== 'unknown') return;
    const { platform } = await backend.call(
      detectPlatformContract,
      { domain: site.domain },
      { signal }
    );
    await setDetectedPlatform(runtime, site, platform);
  });
}
