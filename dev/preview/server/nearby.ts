import { formatAddress, type DeviceAddress } from '@hearthroll/client';
import express, { Router } from 'express';
import type { StoreApi } from 'zustand/vanilla';
import { WIFI_NETWORKS } from '../../stand-ins/board';
import { airRequestSchema, type Air } from '../../stand-ins/radio';
import type { PhoneState } from '../protocol';

export interface NearbyBoard {
  air: Air;
  label: { name: string; code: string };
  address: DeviceAddress;
}

/** Joins the stand-in phone's radio to a stand-in board, once one is placed near it. */
export function createNearby(state: StoreApi<PhoneState>) {
  let air: Air | undefined;
  return {
    api: Router().post('/radio', express.json(), async (request, response) => {
      response.json((await air?.(airRequestSchema.parse(request.body))) ?? null);
    }),
    place: (board: NearbyBoard) => {
      air = board.air;
      const address = formatAddress(board.address);
      state.setState({ nearby: { ...board.label, address, networks: WIFI_NETWORKS } });
    },
  };
}
