import { ReportScreen } from '~/components/report/ReportScreen';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { readReportSettings } from '~/lib/report/reportSettingsStore';

export default function ReportRoute() {
  const settings = useDatabaseQuery(['reportSettings'], readReportSettings);
  return settings ? <ReportScreen settings={settings} /> : null;
}
