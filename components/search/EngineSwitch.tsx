import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '~/components/ui/SegmentedControl';
import type { EngineOption } from '~/lib/search/searchView';

interface EngineSwitchProps<Option> {
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
}

/** Sits in a `Hero`. Renders nothing when there is no choice to make. */
export function EngineSwitch<Option extends EngineOption>({
  options,
  value,
  onChange,
}: EngineSwitchProps<Option>) {
  const { t } = useTranslation(['search', 'common']);
  if (options.length < 2) return null;

  const getLabel = (option: EngineOption) =>
    option === 'all' ? t('engineSwitch.all') : t(`common:engines.${option}`);
  return (
    <SegmentedControl
      accessibilityLabel={t('engineSwitch.label')}
      options={options.map((option) => ({ value: option, label: getLabel(option) }))}
      value={value}
      onChange={onChange}
    />
  );
}
