import account from './account.json';
import actions from './actions.json';
import albums from './albums.json';
import backup from './backup.json';
import common from './common.json';
import corrections from './corrections.json';
import deleted from './deleted.json';
import discovery from './discovery.json';
import disks from './disks.json';
import editor from './editor.json';
import errors from './errors.json';
import family from './family.json';
import feed from './feed.json';
import folders from './folders.json';
import library from './library.json';
import links from './links.json';
import onboarding from './onboarding.json';
import people from './people.json';
import pictures from './pictures.json';
import progress from './progress.json';
import rediscover from './rediscover.json';
import route from './route.json';
import search from './search.json';
import settings from './settings.json';
import setup from './setup.json';
import space from './space.json';
import update from './update.json';
import viewer from './viewer.json';

export const zhHant = {
  account,
  actions,
  albums,
  backup,
  common,
  corrections,
  deleted,
  discovery,
  disks,
  editor,
  errors,
  family,
  feed,
  folders,
  library,
  links,
  onboarding,
  people,
  pictures,
  progress,
  rediscover,
  route,
  search,
  settings,
  setup,
  space,
  update,
  viewer,
};
