import { createFamily, type Family } from '@hearthroll/client';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccountServices, usePlatform } from '../../services';

const queryKey = ['members'];
const RECHECK_MS = 15_000;

export const useFamily = () => createFamily(usePlatform(), useAccountServices().session);

/** Kept fresh while an owner has the screen in view. */
export function useMembers() {
  const { role } = useAccountServices().session.account;
  return useQuery({
    queryKey,
    queryFn: useFamily().list,
    enabled: useIsFocused() && role === 'owner',
    refetchInterval: RECHECK_MS,
  });
}

/** A change to the family. It counts as pending until the list shows it. */
export function useFamilyChange<Result>(change: (family: Family) => Promise<Result>) {
  const family = useFamily();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: () => change(family),
    onSuccess: () => queries.invalidateQueries({ queryKey }),
  });
}
