import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { DeviceAddress } from '@hearthroll/client';
import dotenv from 'dotenv';

export const REPO_ROOT = path.resolve(import.meta.dirname, '..');

// Read on import, since `.env` may set DEV_DIR. What the environment already has wins.
// Node 20's own reader loses the setting after a line of spaces.
dotenv.config({ path: path.join(REPO_ROOT, '.env'), quiet: true });

export const DEV_DIR = path.resolve(REPO_ROOT, process.env.DEV_DIR || '.dev');

/** Exists from when `npm run dev` is ready until it stops. */
export const STACK_INFO_FILE = path.join(DEV_DIR, 'stack.json');

export interface StackInfo {
  deviceId: string;
  deviceAddress: DeviceAddress;
  /** The device's own process, for measuring its memory. */
  devicePid: number;
  /** The second home starts just after the ready line. */
  friendHomeAddress: DeviceAddress;
  databaseName: string;
  authEmulatorUrl: string;
  firestoreEmulatorUrl: string;
  functionsUrl: string;
  relayUrl: string;
  previewUrl: string;
}

/** Where the running `npm run dev` listens. */
export function readStackInfo(): StackInfo {
  if (!existsSync(STACK_INFO_FILE)) {
    throw new Error(`Nothing is running in ${DEV_DIR}. Start it with \`npm run dev\`.`);
  }
  return JSON.parse(readFileSync(STACK_INFO_FILE, 'utf8')) as StackInfo;
}
