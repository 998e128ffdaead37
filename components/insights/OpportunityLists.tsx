import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { IconButton } from '~/components/ui/IconButton';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { opportunityKindSchema, type Insights } from '~/contracts/insights';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useTrackQuery } from '~/lib/insights/useTrackQuery';

const PREVIEW_ROW_COUNT = 3;

interface OpportunityListsProps {
  opportunities: Insights['opportunities'];
  /** Makes each list a short preview that leads on to the whole of it. */
  onSeeAll?: () => void;
}

export function OpportunityLists({ opportunities, onSeeAll }: OpportunityListsProps) {
  const { t } = useTranslation('insights', { keyPrefix: 'opportunities' });
  const { formatCompact, formatDecimal, formatRatio } = useFormatter();
  const trackQuery = useTrackQuery();
  const kinds = opportunityKindSchema.options.filter((kind) => opportunities[kind].length > 0);

  return kinds.map((kind) => (
    <Fragment key={kind}>
      <SectionHeader
        title={t(`${kind}.title`)}
        description={t(onSeeAll ? `${kind}.summary` : `${kind}.advice`)}
      />
      <ListCard>
        {opportunities[kind]
          .slice(0, onSeeAll && PREVIEW_ROW_COUNT)
          .map(({ query, clicks, impressions, position }) => (
            <ListRow
              key={query}
              title={query}
              subtitle={t(`${kind}.row`, {
                position: formatDecimal(position),
                impressions: formatCompact(impressions),
                clickRate: formatRatio(clicks / impressions),
              })}
              trailing={
                <IconButton
                  icon={Plus}
                  variant="secondary"
                  accessibilityLabel={t('track', { query })}
                  onPress={() => trackQuery(query)}
                />
              }
            />
          ))}
        {onSeeAll && <ListRow title={t('seeAll')} titleColor="accent" onPress={onSeeAll} />}
      </ListCard>
    </Fragment>
  ));
}
