#!/usr/bin/env node
import { createClient } from '@hearthroll/client';
import envPaths from 'env-paths';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { createNodePorts } from './platform/ports';
import { runProcess } from './run-process';

void runProcess(async () => {
  const { HEARTHROLL_FIREBASE_API_KEY, HEARTHROLL_CONFIG_DIR } = process.env;
  const apiKey = HEARTHROLL_FIREBASE_API_KEY?.trim();
  if (!apiKey) {
    throw new Error("Set HEARTHROLL_FIREBASE_API_KEY to your Firebase project's web API key.");
  }
  const projectId = process.env.HEARTHROLL_FIREBASE_PROJECT_ID?.trim();
  if (!projectId) throw new Error("Set HEARTHROLL_FIREBASE_PROJECT_ID to that project's id.");
  const app = initializeApp({ apiKey, projectId });
  const ports = createNodePorts({
    auth: initializeAuth(app),
    functions: getFunctions(app),
    configDir: HEARTHROLL_CONFIG_DIR || envPaths('hearthroll', { suffix: '' }).config,
  });
  const client = createClient(ports);
  await client.restore();
  return { client, ports };
});
