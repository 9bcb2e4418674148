import type { BackupSettings } from '@hearthroll/client';
import { showError } from '../../components';
import { useAccountServices } from '../../services';

/** A change that cannot be saved is shown, and the setting stays as it was. */
export function useChangeSettings(): (change: Partial<BackupSettings>) => void {
  const { backup } = useAccountServices();
  return (change) => void backup.updateSettings(change).catch(showError);
}
