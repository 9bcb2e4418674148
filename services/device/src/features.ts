import { albumsFeature } from './albums/feature';
import type { AuthService } from './auth/service';
import type { Context } from './context';
import type { DeviceOptions } from './device';
import { editsFeature } from './edits/feature';
import type { Erasure } from './family/erasure';
import type { Feature } from './feature';
import { feedFeature } from './feed/feature';
import { foldersFeature } from './folders/feature';
import { healthFeature } from './health/feature';
import { linksFeature } from './links/feature';
import type { MediaProcessor } from './media';
import type { ProcessingService } from './processing/service';
import type { RemoteService } from './remote/service';
import { restoreFeature } from './restore/feature';
import { searchFeature } from './search/feature';
import type { UploadService } from './uploads/service';
import { visionFeature } from './vision/feature';

interface Parts {
  options: DeviceOptions;
  activity: Erasure['activity'];
  auth: AuthService;
  media: MediaProcessor;
  processing: ProcessingService;
  remote: RemoteService;
  uploads: UploadService;
}

/** Everything that is built on top of the library. */
export function createFeatures(context: Context, parts: Parts) {
  const edits = editsFeature(context, parts);
  const albums = albumsFeature(context, parts);
  const folders = foldersFeature(context, parts);
  const links = linksFeature(context, parts);
  const search = searchFeature(context, parts);
  const vision = visionFeature(context, parts);
  const feed = feedFeature(context, parts);
  const health = healthFeature(context, parts);
  const restore = restoreFeature(context, parts);
  const all: Feature[] = [edits, albums, folders, links, search, vision, feed, health, restore];
  const jobs = {
    ...edits.jobs,
    ...albums.jobs,
    ...folders.jobs,
    ...links.jobs,
    ...search.jobs,
    ...vision.jobs,
    ...feed.jobs,
    ...health.jobs,
    ...restore.jobs,
  };
  return { all, jobs };
}
