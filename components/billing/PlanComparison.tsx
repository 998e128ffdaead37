import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plug from 'lucide-react-native/icons/plug';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '~/components/ui/Card';
import { Icon, type IconComponent } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { FREE_LIMITS, type LimitReason } from '~/lib/billing/limits';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

interface Feature {
  name: Exclude<LimitReason, 'readOnlySite'>;
  icon: IconComponent;
  /** Absent for a feature that only Pro has. */
  limits?: { free: number; pro: 'unlimited' | 'allEngines' };
}

const FEATURES: readonly Feature[] = [
  { name: 'sites', icon: Globe, limits: { free: FREE_LIMITS.siteCount, pro: 'unlimited' } },
  {
    name: 'connections',
    icon: Plug,
    limits: { free: FREE_LIMITS.connectionCount, pro: 'allEngines' },
  },
  {
    name: 'keywords',
    icon: KeyRound,
    limits: { free: FREE_LIMITS.keywordsPerSite, pro: 'unlimited' },
  },
  { name: 'competitors', icon: Swords },
  { name: 'logo', icon: ImageIcon },
];

const FREE_COLUMN_CLASS_NAME = 'w-[58px] items-center';
const PRO_COLUMN_CLASS_NAME = 'w-[78px] items-center';
/** The value columns have a fixed width, which larger text would overflow. */
const VALUE_TEXT_PROPS = { maxFontSizeMultiplier: 1.15 };

/** The Free and Pro table, with the row of `reason` emphasized. */
export function PlanComparison({ reason }: { reason?: LimitReason }) {
  const { t } = useTranslation('billing');
  const emphasizedName = reason === 'readOnlySite' ? 'sites' : reason;

  return (
    <ListCard>
      <View aria-hidden className="flex-row items-center justify-end py-2.5">
        <View className={FREE_COLUMN_CLASS_NAME}>
          <Text variant="caption" color="muted" {...VALUE_TEXT_PROPS}>
            {t('comparison.free')}
          </Text>
        </View>
        <View className={PRO_COLUMN_CLASS_NAME}>
          <Text variant="strong" {...VALUE_TEXT_PROPS}>
            {t('comparison.pro')}
          </Text>
        </View>
      </View>
      {FEATURES.map((feature) => (
        <FeatureRow
          key={feature.name}
          {...feature}
          isEmphasized={feature.name === emphasizedName}
        />
      ))}
    </ListCard>
  );
}

function FeatureRow({ name, icon, limits, isEmphasized }: Feature & { isEmphasized: boolean }) {
  const { t } = useTranslation('billing');
  const isCompact = useIsCompactLayout();
  const feature = t(`comparison.${name}`);
  const free = limits?.free ?? t('comparison.notIncluded');
  const pro = t(`comparison.${limits?.pro ?? 'included'}`);

  return (
    <View
      accessible
      aria-label={t('comparison.rowLabel', { feature, free, pro })}
      className={`-mx-4 min-h-11 flex-row items-center px-4 py-2 ${isEmphasized ? 'bg-background' : 'bg-transparent'} ${name === 'logo' ? '-mb-0.5 rounded-b-card' : ''}`}>
      {!isCompact && <Icon icon={icon} size={19} color="accent" />}
      <Text
        variant={isEmphasized ? 'strong' : 'label'}
        className={`flex-1 ${isCompact ? 'ml-0' : 'ml-2.5'}`}>
        {feature}
      </Text>
      <View className={FREE_COLUMN_CLASS_NAME}>
        <Text color="muted" {...VALUE_TEXT_PROPS}>
          {limits?.free ?? '–'}
        </Text>
      </View>
      <View className={PRO_COLUMN_CLASS_NAME}>
        {limits ? (
          <Text variant="strong" {...VALUE_TEXT_PROPS}>
            {pro}
          </Text>
        ) : (
          <Icon icon={Check} color="success" strokeWidth={2.6} />
        )}
      </View>
    </View>
  );
}
