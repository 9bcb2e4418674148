import { createPhonePlatform } from '@hearthroll/mobile/src/platform/phone-platform';
import { registerApp } from '@hearthroll/mobile/src/platform/register-app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
// Written by start.ts.
import { authEmulatorUrl, firestore, functions, projectId } from './stack.json';

const platform = createPhonePlatform({ projectId, apiKey: 'emulator' });
connectAuthEmulator(platform.auth, authEmulatorUrl, { disableWarnings: true });
connectFirestoreEmulator(getFirestore(platform.auth.app), firestore.host, firestore.port);
connectFunctionsEmulator(platform.functions, functions.host, functions.port);
registerApp(platform);
