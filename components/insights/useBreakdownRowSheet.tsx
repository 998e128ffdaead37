import { useState } from 'react';

import type { BreakdownDimension, BreakdownRow, ComparedRanges } from '~/contracts/insights';

import { BreakdownRowSheet } from './BreakdownRowSheet';

/** One sheet for all rows of a list. The caller renders `sheet` outside the list. */
export function useBreakdownRowSheet(dimension: BreakdownDimension, ranges: ComparedRanges) {
  const [row, setRow] = useState<BreakdownRow | null>(null);
  const sheet = (
    <BreakdownRowSheet
      dimension={dimension}
      ranges={ranges}
      row={row}
      onClose={() => setRow(null)}
    />
  );
  return { openSheet: setRow, sheet };
}
