import actions from './actions.json';
import backup from './backup.json';
import common from './common.json';
import deleted from './deleted.json';
import errors from './errors.json';
import library from './library.json';
import onboarding from './onboarding.json';
import pictures from './pictures.json';
import progress from './progress.json';
import settings from './settings.json';
import viewer from './viewer.json';

export const zhHans = {
  actions,
  backup,
  common,
  deleted,
  errors,
  library,
  onboarding,
  pictures,
  progress,
  settings,
  viewer,
};
