import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../App';
import { runHeadlessBackup } from '../features/backup/headless-backup';
import { registerHeadlessWork } from './background';
import { registerForegroundService } from './foreground-service';
import type { Platform } from './types';

/** Tells the system of every way into the app: its screen, its wakes and its service. */
export function registerApp(platform: Platform): void {
  const PhoneApp = () => <App platform={platform} />;
  AppRegistry.registerComponent(appName, () => PhoneApp);
  registerHeadlessWork((signal) => runHeadlessBackup(platform, signal));
  registerForegroundService();
}
