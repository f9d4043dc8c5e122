import { about } from './about';
import { accounts } from './accounts';
import { alerts } from './alerts';
import { businesses } from './businesses';
import { common } from './common';
import { forecast } from './forecast';
import { form } from './form';
import { inbox } from './inbox';
import { market } from './market';
import { media } from './media';
import { moderation } from './moderation';
import { places } from './places';
import { problems } from './problems';
import { reports } from './reports';
import { rides } from './rides';
import { settings } from './settings';
import { share } from './share';

export const en = {
  about,
  accounts,
  alerts,
  businesses,
  common,
  forecast,
  form,
  inbox,
  market,
  media,
  moderation,
  places,
  problems,
  reports,
  rides,
  settings,
  share,
};
