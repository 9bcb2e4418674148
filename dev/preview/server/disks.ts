import express, { Router } from 'express';
import pLimit from 'p-limit';
import { diskSwitchesSchema, type DiskSwitches } from '../../stand-ins/disk-switches';

/** Resolves to how all the switches then stand. */
type Flip = (change: Partial<DiskSwitches>) => unknown;

/** Joins the panel's switches to a device's stand-in disks, once that device is up. */
export function createDiskPanel() {
  const inTurn = pLimit(1);
  let flip: Flip = () => null;
  return {
    api: Router().patch('/disks', express.json(), async (request, response) => {
      response.json(await inTurn(flip, diskSwitchesSchema.partial().parse(request.body)));
    }),
    wire: (to: Flip) => void (flip = to),
  };
}
