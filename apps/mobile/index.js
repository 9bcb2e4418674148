import { readServiceSettings } from './src/config/services';
import { createPhonePlatform } from './src/platform/phone-platform';
import { registerApp } from './src/platform/register-app';

registerApp(createPhonePlatform(readServiceSettings().firebase));
