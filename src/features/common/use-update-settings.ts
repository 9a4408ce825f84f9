import type { Settings } from '../../domain/settings/settings';
import { useReportFailure } from '../../ui/use-report-failure';
import { useUserData } from '../../user-data/user-data-context';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useUserData();
  const reportFailure = useReportFailure();
  return (changes) => reportFailure(settings.updateSettings(changes), 'Couldn’t save the setting');
}
