import account from './account.json';
import actions from './actions.json';
import backup from './backup.json';
import common from './common.json';
import deleted from './deleted.json';
import discovery from './discovery.json';
import errors from './errors.json';
import family from './family.json';
import library from './library.json';
import onboarding from './onboarding.json';
import pictures from './pictures.json';
import progress from './progress.json';
import route from './route.json';
import settings from './settings.json';
import setup from './setup.json';
import update from './update.json';
import viewer from './viewer.json';

export const zhHans = {
  account,
  actions,
  backup,
  common,
  deleted,
  discovery,
  errors,
  family,
  library,
  onboarding,
  pictures,
  progress,
  route,
  settings,
  setup,
  update,
  viewer,
};
