import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '~/components/ui/ChoiceRow';
import type { Property } from '~/contracts/search';
import { getPropertyName } from '~/lib/connections/matchProperties';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

interface PropertyRowProps extends Omit<ComponentProps<typeof ChoiceRow>, 'title' | 'subtitle'> {
  property: Property;
}

export function PropertyRow({ property, ...rowProps }: PropertyRowProps) {
  const { t } = useTranslation('connections');
  return (
    <ChoiceRow
      title={addBreakPoints(getPropertyName(property.id))}
      subtitle={t(`picker.kinds.${property.kind}`)}
      {...rowProps}
    />
  );
}
