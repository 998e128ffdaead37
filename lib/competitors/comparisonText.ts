import type { TFunction } from 'i18next';

import {
  findLeadsAndTrails,
  findOwnRow,
  type ComparisonRow,
  type ComparisonTopic,
} from './comparison';

const MAX_NAMED_TOPIC_COUNT = 3;

type Translate = TFunction<'competitors'>;

/** "You’re number 2 of 5.", or null while the site has no rank. */
export function describeRank(t: Translate, rows: ComparisonRow[]): string | null {
  const rank = findOwnRow(rows)?.rank ?? null;
  if (rank === null) return null;
  if (rank > 1) {
    return t('headline.rank', { rank, total: rows.filter((row) => row.rank !== null).length });
  }
  const leaderCount = rows.filter((row) => row.rank === 1).length;
  return t(leaderCount > 1 ? 'headline.sharedLead' : 'headline.lead');
}

/** One sentence on where the site leads and trails, or null while nothing can be compared. */
export function describeLeadsAndTrails(t: Translate, rows: ComparisonRow[]): string | null {
  const topics = findLeadsAndTrails(rows);
  if (!topics) return null;
  const leads = joinTopics(t, topics.leads);
  const trails = joinTopics(t, topics.trails);
  if (leads && trails) return t('summary.leadsAndTrails', { leads, trails });
  if (leads) return t('summary.leads', { leads });
  return trails ? t('summary.trails', { trails }) : t('summary.level');
}

// Hermes has no Intl.ListFormat.
function joinTopics(t: Translate, topics: ComparisonTopic[]): string {
  const names: string[] = topics
    .slice(0, MAX_NAMED_TOPIC_COUNT)
    .map((topic) => t(`topic.${topic}`));
  const otherCount = topics.length - names.length;
  if (otherCount > 0) names.push(t('summary.otherTopics', { count: otherCount }));
  const last = names.pop() ?? '';
  return names.length > 0 ? t('summary.list', { others: names.join(', '), last }) : last;
}
