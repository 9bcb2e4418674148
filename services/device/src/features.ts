import { albumsFeature } from './albums/feature';
import type { AuthService } from './auth/service';
import type { Context } from './context';
import { correctionsFeature } from './corrections/feature';
import type { DiskOptions } from './disks/open';
import { editsFeature } from './edits/feature';
import type { Erasure, ErasureOptions } from './family/erasure';
import type { Feature } from './feature';
import type { CopyOptions } from './feed/copies';
import { feedFeature } from './feed/feature';
import { foldersFeature } from './folders/feature';
import { createGrants } from './grants';
import { healthFeature } from './health/feature';
import { importsFeature } from './imports/feature';
import { linksFeature } from './links/feature';
import type { MediaProcessor } from './media';
import type { Places } from './places/service';
import { createPlayback } from './playback/service';
import type { ProcessingService } from './processing/service';
import { rediscoverFeature } from './rediscover/feature';
import type { RemoteService } from './remote/service';
import { restoreFeature } from './restore/feature';
import { searchFeature } from './search/feature';
import type { UploadService } from './uploads/service';
import { verificationFeature } from './verification/feature';
import { visionFeature } from './vision/feature';
import type { VisionOptions } from './vision/types';

interface Parts {
  options: CopyOptions & DiskOptions & ErasureOptions & VisionOptions;
  activity: Erasure['activity'];
  auth: AuthService;
  media: MediaProcessor;
  places: Places;
  processing: ProcessingService;
  remote: RemoteService;
  uploads: UploadService;
}

/** Everything that is built on top of the library. */
export function createFeatures(context: Context, library: Parts) {
  const playback = createPlayback(context, library);
  const grants = createGrants(context, { ...library, playback });
  const parts = { ...library, playback, grants };
  const edits = editsFeature(context, parts);
  const albums = albumsFeature(context, parts);
  const folders = foldersFeature(context);
  const links = linksFeature(context, parts);
  const search = searchFeature(context, parts);
  const rediscover = rediscoverFeature(context, search.counts);
  const vision = visionFeature(context, { ...parts, search: search.index });
  const feed = feedFeature(context, parts);
  const health = healthFeature(context, parts);
  const restore = restoreFeature(context, parts);
  const all: Feature[] = [
    playback,
    grants,
    edits,
    correctionsFeature(context, parts),
    albums,
    folders,
    importsFeature(context),
    links,
    // Before search, to which it passes its work on.
    vision,
    search,
    rediscover,
    feed,
    health,
    restore,
    verificationFeature(context),
  ];
  const jobs = {
    ...edits.jobs,

    ...search.jobs,
    ...vision.jobs,
    ...feed.jobs,
    ...health.jobs,
    ...restore.jobs,
  };
  return { all, playback, jobs };
}
