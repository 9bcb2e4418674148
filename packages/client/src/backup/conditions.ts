import type { BackupSettings, NetworkKind, PauseReason, SourceAccess } from './types';

export function canList({ level }: SourceAccess): boolean {
  return level === 'full' || level === 'limited';
}

/** What only the person can lift. It is worth telling even while nothing is waiting. */
export function refusalOf(settings: BackupSettings, access: SourceAccess): PauseReason | null {
  if (!settings.enabled) return 'turnedOff';
  if (!canList(access)) return 'photoAccess';
  return access.keepsLocation ? null : 'locationAccess';
}

export function networkPauseOf(settings: BackupSettings, network: NetworkKind): PauseReason | null {
  if (network === 'none') return 'noNetwork';
  return network === 'cellular' && settings.wifiOnly ? 'waitingForWifi' : null;
}
