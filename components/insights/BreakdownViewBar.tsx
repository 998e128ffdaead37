import ListFilter from 'lucide-react-native/icons/list-filter';
import { useTranslation } from 'react-i18next';

import { ChoiceBar } from '~/components/ui/ChoiceBar';
import { breakdownViewSchema, type BreakdownView } from '~/contracts/insights';

interface BreakdownViewBarProps {
  caption: string;
  view: BreakdownView;
  onChange: (view: BreakdownView) => void;
}

export function BreakdownViewBar({ caption, view, onChange }: BreakdownViewBarProps) {
  const { t } = useTranslation('insights');
  return (
    <ChoiceBar
      caption={caption}
      icon={ListFilter}
      title={t('viewLabel')}
      options={breakdownViewSchema.options.map((value) => ({
        value,
        title: t(`views.${value}.title`),
        subtitle: t(`views.${value}.rule`),
      }))}
      value={view}
      onChange={onChange}
    />
  );
}
