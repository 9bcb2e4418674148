import type { RunOptions } from '@hearthroll/client';
import { hasErrorCode } from '@hearthroll/contracts';
import { useEffect, useEffectEvent, useState } from 'react';

interface Attempt<Step, Outcome> {
  step?: Step;
  outcome?: Outcome;
  error?: unknown;
}

type Run<Step, Outcome> = (options: RunOptions<Step>) => Promise<Outcome>;

export interface AttemptHandlers {
  onWifiRefused: (error: unknown) => void;
  onReady: () => void;
}

/** Takes the device through its steps for as long as the screen shows, and again on `retry`. */
export function useAttempt<Step, Outcome extends object>(
  first: Run<Step, Outcome>,
  { onWifiRefused, onReady }: AttemptHandlers,
) {
  const [plan, setPlan] = useState({ run: first });
  const [attempt, setAttempt] = useState<Attempt<Step, Outcome>>({});

  const onChange = useEffectEvent((change: Attempt<Step, Outcome>) => {
    setAttempt((before) => ({ ...before, ...change }));
    if (change.outcome && 'device' in change.outcome) onReady();
    if (hasErrorCode(change.error, 'WIFI_PASSWORD_WRONG', 'WIFI_NOT_FOUND'))
      onWifiRefused(change.error);
  });

  useEffect(() => {
    const stop = new AbortController();
    const tell = (change: Attempt<Step, Outcome>) => void (stop.signal.aborted || onChange(change));
    plan.run({ signal: stop.signal, onStep: (step) => tell({ step }) }).then(
      (outcome) => tell({ outcome }),
      (error: unknown) => tell({ error }),
    );
    return () => stop.abort();
  }, [plan]);

  function retry(run = first) {
    setAttempt({});
    setPlan({ run });
  }
  return { ...attempt, retry };
}
