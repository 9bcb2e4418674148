import { showError } from '../../components';
import { assertReachable, useAccountServices, useRefresh } from '../../services';

/** Ways to change something on the device. Each is refused while that is out of reach. */
export function useChange() {
  const { session } = useAccountServices();
  const refresh = useRefresh();

  /** Resolves once every list shows the change. */
  async function change<Result>(work: () => Promise<Result>): Promise<Result> {
    assertReachable(session);
    const result = await work();
    await refresh();
    return result;
  }

  /** Shows a failure itself, and resolves to whether the work was done. */
  async function attempt(work: () => unknown): Promise<boolean> {
    try {
      assertReachable(session);
      await work();
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  const tryChange = (work: () => Promise<unknown>) => attempt(() => change(work));
  return { change, attempt, tryChange };
}
