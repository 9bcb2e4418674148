import { createPhonePlatform } from '@hearthroll/mobile/src/platform/phone-platform';
import { registerApp } from '@hearthroll/mobile/src/platform/register-app';
import { connectAuthEmulator } from 'firebase/auth';
// Written by start.ts.
import { authEmulatorUrl, projectId } from './stack.json';

const platform = createPhonePlatform({ projectId, apiKey: 'emulator' });
connectAuthEmulator(platform.auth, authEmulatorUrl, { disableWarnings: true });
registerApp(platform);
