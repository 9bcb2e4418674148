import { useCallback, useEffect, useState } from 'react';
import { tellPhone } from '../../stand-ins/browser/phone-state';
import type { DiskSwitches } from '../../stand-ins/disk-switches';
import { Card, Choice, Problem, Switch } from './controls';
import { useTask } from './use-task';

const CONDITIONS = { sound: 'OK', worn: 'Worn', broken: 'Fails', unplugged: 'Out' };
const ASK_EVERY_MS = 2000;

export function DisksCard() {
  const [switches, setSwitches] = useState<DiskSwitches | null>(null);
  const { problem, run } = useTask();
  const flip = useCallback(
    (change: Partial<DiskSwitches>) =>
      run(async () => setSwitches(await tellPhone<DiskSwitches | null>('PATCH', '/disks', change))),
    [run],
  );

  // The device moves the switches itself when it takes the spare.
  const hasSpare = switches?.hasSpare;
  useEffect(() => {
    flip({});
    const timer = hasSpare ? setInterval(() => flip({}), ASK_EVERY_MS) : undefined;
    return () => clearInterval(timer);
  }, [flip, hasSpare]);

  if (!switches) return null;
  return (
    <Card title="The device’s disks">
      <p>To replace one, plug in a new disk, then open Settings and Disk health as the owner.</p>
      {switches.conditions.map((condition, index) => (
        <Choice
          key={index}
          label={`Disk ${index + 1}`}
          options={CONDITIONS}
          value={condition}
          onChange={(next) => flip({ conditions: switches.conditions.with(index, next) })}
        />
      ))}
      <Switch
        label="Disks are full"
        value={switches.isFull}
        onChange={(isFull) => flip({ isFull })}
      />
      <Switch
        label="A new disk is plugged in"
        value={switches.hasSpare}
        onChange={(next) => flip({ hasSpare: next })}
      />
      <Problem message={problem} />
    </Card>
  );
}
