import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { Chip } from '~/components/ui/Chip';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import type { AuditCheck, AuditFinding } from '~/contracts/audit';
import { getFindingChange, groupFindings } from '~/lib/audit/findings';
import { summarizeFinding } from '~/lib/audit/findingText';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

import { SeverityTile } from './SeverityTile';

const CHANGE_TONES = { new: 'neutral', fixed: 'success' } as const;

interface FindingGroupsProps {
  findings: readonly AuditFinding[];
  previousFindings: readonly AuditFinding[] | undefined;
  onSelect: (check: AuditCheck) => void;
}

export function FindingGroups({ findings, previousFindings, onSelect }: FindingGroupsProps) {
  const { t } = useTranslation('audit');
  const isCompact = useIsCompactLayout();
  return groupFindings(findings).map((group) => (
    <Fragment key={group.severity}>
      <SectionHeader title={t(`groups.${group.severity}`)} />
      <ListCard>
        {group.findings.map((finding) => {
          const change = getFindingChange(finding, previousFindings);
          return (
            <ListRow
              key={finding.check}
              leading={<SeverityTile severity={finding.severity} />}
              title={t(`checks.${finding.check}.name`)}
              subtitle={summarizeFinding(t, finding)}
              trailing={
                change && <Chip label={t(`changes.${change}`)} tone={CHANGE_TONES[change]} />
              }
              hasChevron={!(change && isCompact)}
              onPress={() => onSelect(finding.check)}
            />
          );
        })}
      </ListCard>
    </Fragment>
  ));
}
