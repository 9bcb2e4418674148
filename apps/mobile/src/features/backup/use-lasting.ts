import { useEffect, useState } from 'react';
import { AWAY_GRACE_MS } from './backup-state';

/** True once `isSo` has held for a moment, and false as soon as it stops. */
export function useLasting(isSo: boolean): boolean {
  const [hasLasted, setLasted] = useState(false);
  if (hasLasted && !isSo) setLasted(false);
  useEffect(() => {
    if (!isSo) return;
    const timer = setTimeout(() => setLasted(true), AWAY_GRACE_MS);
    return () => clearTimeout(timer);
  }, [isSo]);
  return hasLasted;
}
