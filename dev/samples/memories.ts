import { rememberedDays } from '@hearthroll/contracts';
import { DateTime } from 'luxon';
import { CAMERAS, HOURS, type Shot, type Trip } from './trips';

/** `anniversary` 1 is last year's, or on 29 February that of the last leap year. */
const OUTINGS: Record<string, Omit<Trip, 'daysAgo'> & { anniversary: number }> = {
  lisbon: {
    anniversary: 1,
    zone: 'Europe/Lisbon',
    lat: 38.7139,
    lon: -9.1394,
    camera: 'iphone',
    shots: [
      ['beach', 'day', 'wide'],
      ['sailing', 'sunset', 'tall'],
    ],
  },
  lisse: {
    anniversary: 3,
    zone: 'Europe/Amsterdam',
    lat: 52.2697,
    lon: 4.5469,
    camera: 'fujifilm',
    shots: [
      ['balloons', 'dawn', 'wide'],
      ['tulips', 'day', 'tall'],
    ],
  },
  annecy: {
    anniversary: 6,
    zone: 'Europe/Paris',
    lat: 45.8992,
    lon: 6.1294,
    camera: 'sony',
    shots: [['lake', 'golden', 'tall']],
  },
};

/** Samples for "On this day", named so that no two days' are alike. */
export function planMemories(today: string): Shot[] {
  const days = rememberedDays(today).filter((day) => day.endsWith(today.slice(4)));
  return Object.entries(OUTINGS).flatMap(([name, { anniversary, zone, shots, ...outing }]) =>
    shots.map(([scene, time, form], index) => {
      const camera = CAMERAS[outing.camera];
      const day = DateTime.fromISO(days[anniversary - 1] ?? today, { zone, locale: 'en' });
      const takenAt = day.set({ hour: HOURS[time], minute: 12 });
      return {
        ...outing,
        scene,
        time,
        form,
        camera,
        seed: `${name}-${index}-${today}`,
        name: takenAt.toFormat('yyyyMMdd_HHmmss'),
        takenAt: takenAt.toFormat("yyyy-MM-dd'T'HH:mm:ssZZ"),
      };
    }),
  );
}
