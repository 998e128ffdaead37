import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { ListRow } from '~/components/ui/ListRow';
import { useSite } from '~/contexts/SiteContext';
import type { AuditPage } from '~/contracts/audit';
import type { AuditRun } from '~/lib/audit/auditRunStore';
import { getPageLabel } from '~/lib/audit/evidenceText';
import { summarizePage } from '~/lib/audit/findingText';
import { getPageSeverity, sortPages } from '~/lib/audit/pages';

import { PageSheet } from './PageSheet';
import { SeverityTile } from './SeverityTile';

export function PageList({ run }: { run: AuditRun }) {
  const { t } = useTranslation('audit');
  const site = useSite();
  const [selectedPage, setSelectedPage] = useState<AuditPage | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPage(page: AuditPage) {
    setSelectedPage(page);
    setIsSheetOpen(true);
  }

  function inspectPage(url: string) {
    setIsSheetOpen(false);
    router.dismissTo({ pathname: `/sites/${site.id}/inspect`, params: { url } });
  }

  return (
    <>
      <ListCard>
        {sortPages(run.pages).map((page) => (
          <ListRow
            key={page.url}
            leading={<SeverityTile severity={getPageSeverity(page)} />}
            title={getPageLabel(t, page.url)}
            subtitle={summarizePage(t, page)}
            onPress={() => openPage(page)}
          />
        ))}
      </ListCard>
      {selectedPage && (
        <PageSheet
          run={run}
          page={selectedPage}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onInspect={inspectPage}
        />
      )}
    </>
  );
}
