import { rememberedDays, yearOf, type Memory } from '@hearthroll/contracts';
import { uniq } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAccountServices } from '../../services';
import { useToday } from '../../utils/today';
import { useMemoryList } from './queries';

const NONE: Memory[] = [];

/**
 * Today's memories, or until they are known how many to keep room for. The timeline that the grid
 * has already tells that, so on a day with none nothing is read or asked. While `isHeld` they stay
 * as they are.
 */
export function useMemories({ isHeld }: { isHeld: boolean }) {
  const { library, session } = useAccountServices();
  const today = useToday();
  const days = useMemo(() => rememberedDays(today), [today]);
  const yearCount = useStore(
    library.state,
    () => uniq(days.filter((day) => library.countOnDevice(day) > 0).map(yearOf)).length,
  );
  const isOffline = useStore(session.live, ({ connection }) => connection === 'offline');
  const { data, isFetched } = useMemoryList(today, { enabled: yearCount > 0 });

  const memories = (yearCount > 0 && data) || NONE;
  const awaitedCount = isFetched || isOffline ? 0 : yearCount;
  const latest = useMemo(
    () => ({ today, memories, awaitedCount }),
    [today, memories, awaitedCount],
  );
  const [shown, setShown] = useState(latest);
  if (!isHeld && shown !== latest) setShown(latest);
  return shown;
}
