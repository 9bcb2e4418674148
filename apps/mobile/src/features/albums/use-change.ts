import { showError } from '../../components';
import { assertReachable, useAccountServices, useRefresh } from '../../services';

/** Ways to change something on the device. Both resolve once every list shows the change. */
export function useChange() {
  const { session } = useAccountServices();
  const refresh = useRefresh();

  async function change<Result>(work: () => Promise<Result>): Promise<Result> {
    assertReachable(session);
    const result = await work();
    await refresh();
    return result;
  }

  /** Shows a failure itself, and resolves to whether the change was made. */
  async function tryChange(work: () => Promise<unknown>): Promise<boolean> {
    try {
      await change(work);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { change, tryChange };
}
