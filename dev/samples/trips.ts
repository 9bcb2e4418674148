import { DateTime } from 'luxon';
import type { TimeOfDay } from './paint/stage';
import type { SceneName } from './scenes';

export const CAMERAS = {
  iphone: {
    make: 'Apple',
    model: 'iPhone 15 Pro',
    lens: 'iPhone 15 Pro back triple camera 6.765mm f/1.78',
    focalMm: 6.765,
    fNumber: 1.78,
    prefix: 'IMG_',
  },
  fujifilm: {
    make: 'FUJIFILM',
    model: 'X-T5',
    lens: 'XF23mmF1.4 R LM WR',
    focalMm: 23,
    fNumber: 4,
    prefix: 'DSCF',
  },
  sony: {
    make: 'SONY',
    model: 'ILCE-7M4',
    lens: 'FE 24-70mm F2.8 GM II',
    focalMm: 28,
    fNumber: 2.8,
    prefix: 'DSC0',
  },
};

export const HOURS: Record<TimeOfDay, number> = {
  dawn: 6,
  day: 12,
  golden: 17,
  sunset: 18,
  dusk: 19,
  night: 22,
};
const FIRST_FILE_NUMBER = 4100;

type Form = 'wide' | 'tall' | 'clip' | 'live' | 'raw';

export interface Trip {
  daysAgo: number;
  zone: string;
  lat: number;
  lon: number;
  camera: keyof typeof CAMERAS;
  shots: [SceneName, TimeOfDay, Form][];
}

/** One day in one place each, oldest first. */
const TRIPS: Record<string, Trip> = {
  provence: {
    daysAgo: 190,
    zone: 'Europe/Paris',
    lat: 43.8375,
    lon: 5.9867,
    camera: 'fujifilm',
    shots: [
      ['sunflowers', 'day', 'tall'],
      ['lavender', 'golden', 'tall'],
      ['lavender', 'sunset', 'wide'],
    ],
  },
  merzouga: {
    daysAgo: 131,
    zone: 'Africa/Casablanca',
    lat: 31.1453,
    lon: -3.9678,
    camera: 'sony',
    shots: [
      ['desert', 'day', 'raw'],
      ['desert', 'golden', 'tall'],
      ['desert', 'night', 'wide'],
    ],
  },
  blackForest: {
    daysAgo: 82,
    zone: 'Europe/Berlin',
    lat: 47.8739,
    lon: 8.0047,
    camera: 'fujifilm',
    shots: [
      ['forest', 'dawn', 'wide'],
      ['autumnWoods', 'day', 'tall'],
      ['forest', 'sunset', 'tall'],
    ],
  },
  tromso: {
    daysAgo: 47,
    zone: 'Europe/Oslo',
    lat: 69.6966,
    lon: 18.6183,
    camera: 'sony',
    shots: [
      ['lake', 'dusk', 'wide'],
      ['aurora', 'night', 'wide'],
      ['aurora', 'night', 'tall'],
    ],
  },
  goreme: {
    daysAgo: 26,
    zone: 'Europe/Istanbul',
    lat: 38.6431,
    lon: 34.8289,
    camera: 'iphone',
    shots: [
      ['balloons', 'dawn', 'tall'],
      ['balloons', 'day', 'clip'],
      ['balloons', 'sunset', 'wide'],
    ],
  },
  sydney: {
    daysAgo: 9,
    zone: 'Australia/Sydney',
    lat: -33.8523,
    lon: 151.2408,
    camera: 'iphone',
    shots: [
      ['beach', 'dawn', 'tall'],
      ['beach', 'day', 'wide'],
      ['sailing', 'day', 'tall'],
      ['sailing', 'golden', 'clip'],
      ['city', 'dusk', 'wide'],
      ['fireworks', 'night', 'clip'],
    ],
  },
  banff: {
    daysAgo: 4,
    zone: 'America/Edmonton',
    lat: 51.3217,
    lon: -116.186,
    camera: 'sony',
    shots: [
      ['lake', 'dawn', 'tall'],
      ['daisies', 'day', 'wide'],
      ['lakeShore', 'day', 'wide'],
      ['forest', 'golden', 'wide'],
      ['lakeShore', 'sunset', 'raw'],
      ['aurora', 'night', 'wide'],
    ],
  },
  vancouver: {
    daysAgo: 2,
    zone: 'America/Vancouver',
    lat: 49.2986,
    lon: -123.1207,
    camera: 'iphone',
    shots: [
      ['balloons', 'dawn', 'live'],
      ['tulips', 'day', 'wide'],
      ['autumnWoods', 'golden', 'wide'],
      ['lakeShore', 'golden', 'tall'],
      ['sailing', 'sunset', 'wide'],
      ['city', 'dusk', 'tall'],
    ],
  },
  whistler: {
    daysAgo: 0,
    zone: 'America/Vancouver',
    lat: 50.1499,
    lon: -122.9418,
    camera: 'iphone',
    shots: [
      ['cosmos', 'dawn', 'tall'],
      ['springWoods', 'day', 'tall'],
      ['lake', 'day', 'wide'],
    ],
  },
};

export type Shot = ReturnType<typeof planShots>[number];

/** Every sample, dated back from `nowMs` and never after it. */
export function planShots(nowMs: number) {
  const all = Object.entries(TRIPS).flatMap(([name, { shots, ...trip }]) =>
    shots.map(([scene, time, form], index) => ({
      ...trip,
      scene,
      time,
      form,
      index,
      seed: `${name}-${index}`,
    })),
  );
  return all.map(({ daysAgo, zone, index, ...shot }, number) => {
    const now = DateTime.fromMillis(nowMs, { zone }).startOf('second');
    const planned = now
      .minus({ days: daysAgo })
      .set({ hour: HOURS[shot.time], minute: 7 + index * 9 });
    const takenAt = DateTime.min(planned, now.minus({ minutes: 4 * (all.length - number) }));
    const camera = CAMERAS[shot.camera];
    return {
      ...shot,
      camera,
      name: `${camera.prefix}${FIRST_FILE_NUMBER + number * 7}`,
      takenAt: takenAt.toFormat("yyyy-MM-dd'T'HH:mm:ssZZ", { locale: 'en' }),
    };
  });
}
