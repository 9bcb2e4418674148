import { i18n } from '../../i18n';
import { formatDayTitle, formatTime } from '../../utils/format';

/** By this phone's clock: `8:45 PM`, or `Yesterday, 8:45 PM` on any day but today. */
export function formatMoment(timeMs: number): string {
  const moment = new Date(timeMs);
  const wallClock = new Date(timeMs - moment.getTimezoneOffset() * 60_000).toISOString();
  const time = formatTime(wallClock);
  if (moment.toDateString() === new Date().toDateString()) return time;
  return i18n.t('progress.dayAndTime', { day: formatDayTitle(wallClock), time });
}
