import type { Runtime } from '~/lib/services/runtime';
import { listSites, reorderSites } from '~/lib/sites/siteStore';

export type MoveDirection = 'first' | 'up' | 'down';

/** Moves a site in the user's own order. A move past either end changes nothing. */
export async function moveSite(
  runtime: Pick<Runtime, 'database'>,
  siteId: string,
  direction: MoveDirection
): Promise<void> {
  const siteIds = (await listSites(runtime.database)).map(({ id }) => id);
  const index = siteIds.indexOf(siteId);
  if (index === -1) return;

  const targetIndex = { first: 0, up: Math.max(index - 1, 0), down: index + 1 }[direction];
  siteIds.splice(index, 1);
  siteIds.splice(targetIndex, 0, siteId);
  await reorderSites(runtime, siteIds);
}
