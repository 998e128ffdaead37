import type { TFunction } from 'i18next';

import type { Formatter } from '~/lib/i18n/formatter';

import type { NextAction } from './nextActions';

export const NEXT_ACTION_NAMESPACES = ['search', 'ssl', 'audit'] as const;

/** An action in words, for Overview and the report alike. */
export function describeNextAction(
  t: TFunction<typeof NEXT_ACTION_NAMESPACES>,
  formatter: Formatter,
  action: NextAction
): { title: string; subtitle: string } {
  switch (action.kind) {
    case 'availability':
      return {
        title: t(`ssl:titles.${action.sslStatus.state}`, { count: action.sslStatus.daysLeft }),
        subtitle: t('nextActions.availability'),
      };
    case 'trafficDrop':
      return {
        title: t('nextActions.trafficDrop.title', {
          percent: formatter.formatPercent(action.percent),
        }),
        subtitle: t('nextActions.trafficDrop.subtitle'),
      };
    case 'failedChecks':
      return {
        title: t('nextActions.failedChecks', { count: action.checks.length }),
        subtitle: action.checks.map((check) => t(`audit:checks.${check}.name`)).join(' · '),
      };
    case 'poorSpeed':
      return {
        title: t('nextActions.poorSpeed.title'),
        subtitle: t('nextActions.poorSpeed.subtitle', { score: action.score }),
      };
    case 'opportunity':
      return {
        title: t('nextActions.opportunity.title', { query: action.query }),
        subtitle: t('nextActions.opportunity.subtitle', {
          position: formatter.formatDecimal(action.position),
        }),
      };
    default:
      return {
        title: t(`nextActions.${action.kind}.title`),
        subtitle: t(`nextActions.${action.kind}.subtitle`),
      };
  }
}
