import { deviceVision } from '@hearthroll/client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showError } from '../../components';
import { assertReachable, FOLLOWS_LIBRARY, useAccountServices } from '../../services';

const queryKey = ['vision'];
const PREPARING_CHECK_MS = 1500;

export function useVisionStatus({ subscribed = true } = {}) {
  const { session } = useAccountServices();
  return useQuery({
    queryKey,
    queryFn: deviceVision(session).status,
    meta: FOLLOWS_LIBRARY,
    subscribed,
    refetchInterval: ({ state }) =>
      state.data?.freeText.state === 'preparing' && PREPARING_CHECK_MS,
  });
}

/** A press while the last one is still on its way is ignored. */
export function useVisionSwitch(name: 'setFaceRecognition' | 'setFreeText', isOn: boolean) {
  const { session } = useAccountServices();
  const queries = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(enabled: boolean) {
      assertReachable(session);
      const status = await deviceVision(session)[name](enabled);
      await queries.cancelQueries({ queryKey });
      queries.setQueryData(queryKey, status);
    },
    onError: (error) => showError(error),
  });
  const set: typeof mutate = (...wish) => (isPending ? undefined : mutate(...wish));
  return { value: isPending ? variables : isOn, set };
}
