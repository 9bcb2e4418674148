import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import {
  type Manifest,
  publicKeyOf,
  signManifest,
} from '../../services/device/src/updates/manifest';
import { SERVER_VERSION } from '../../services/device/src/version';
import { LOOPBACK } from '../loopback';

const THIS_VERSION: Manifest = {
  version: SERVER_VERSION,
  notes: 'This is the version in your checkout, offered by an update source on this computer.',
  node: '*',
  archives: {},
};

/** Serves a folder of releases, signed with a key that ends with it. At first it offers this version. */
export async function startUpdateSource() {
  const { privateKey } = generateKeyPairSync('ed25519');
  const folder = await mkdtemp(join(tmpdir(), 'hearthroll-releases-'));
  const manifestFile = join(folder, 'manifest.jws');
  const publish = async (release: Partial<Manifest>, key = privateKey) =>
    writeFile(manifestFile, await signManifest({ ...THIS_VERSION, ...release }, key));
  await publish({});

  const server = express().use(express.static(folder)).listen(0, LOOPBACK);
  await once(server, 'listening');
  const url = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/manifest.jws`;
  return {
    /** The device's `updateSource`. */
    setting: { url, publicKey: publicKeyOf(privateKey) },
    folder,
    manifestFile,
    publish,
    stop: async () => {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
