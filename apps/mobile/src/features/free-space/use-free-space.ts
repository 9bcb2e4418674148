import {
  canList,
  freeUpSpace,
  surveyPhone,
  type FreeingProgress,
  type FreeSpacePorts,
  type Survey,
} from '@hearthroll/client';
import { useMutation, useQuery } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { assertReachable, useAccountServices, usePlatform } from '../../services';
import { setScreenAwake } from '../backup/screen-awake';

const SHOW_EVERY_MS = 200;

/** Neither system shows a prompt for an app that is in the background. */
function untilInFront(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
    signal.addEventListener('abort', () => subscription.remove());
  });
}

function usePorts(): FreeSpacePorts {
  const { t } = useTranslation();
  const { files, photos } = usePlatform();
  const { session, backup } = useAccountServices();
  const askToRemove = (localIds: string[]) =>
    photos.remove(localIds, {
      title: t('space.question.title', { count: localIds.length }),
      message: t('space.question.message'),
      confirmLabel: t('space.question.confirm'),
      cancelLabel: t('common.cancel'),
    });
  return { session, backup, files, photos, untilInFront, askToRemove };
}

/** Made afresh for each visit to the screen. */
export function useSurvey() {
  const ports = usePorts();
  const { session, backup } = useAccountServices();
  const hasAccess = useStore(
    backup.status,
    ({ access }) => canList(access) && access.keepsLocation,
  );
  const isStarting = useStore(backup.status, ({ activity }) => activity === 'starting');
  const [fraction, setFraction] = useState(0);
  const query = useQuery({
    queryKey: ['free-space'],
    queryFn: ({ signal }) => {
      assertReachable(session);
      return surveyPhone(ports, { signal, onProgress: setFraction });
    },
    enabled: hasAccess && !isStarting,
    gcTime: 0,
    refetchOnWindowFocus: false,
    structuralSharing: false,
  });
  return { query, fraction, hasAccess };
}

/** Leaving the screen stops it. */
export function useFreeing() {
  const ports = usePorts();
  const { background } = usePlatform();
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<FreeingProgress>();
  useEffect(() => () => running.current?.abort(), []);

  const run = useMutation({
    gcTime: 0,
    async mutationFn({ candidates, stayers }: Survey) {
      const { signal } = (running.current = new AbortController());
      const onProgress = throttle(setProgress, SHOW_EVERY_MS);
      setScreenAwake(background, 'freeing', true);
      const result = await freeUpSpace(ports, candidates, { signal, onProgress });
      setScreenAwake(background, 'freeing', false);
      onProgress.cancel();
      setProgress(undefined);
      return { ...result, stayers: [...stayers, ...result.stayers] };
    },
  });
  return { run, progress, stop: () => running.current?.abort() };
}
