import { accounts } from './accounts';
import { alerts } from './alerts';
import { businesses } from './businesses';
import type { Feature } from './feature';
import { forecast, type ForecastFeature } from './forecast';
import { inbox } from './inbox';
import { market } from './market';
import { media } from './media';
import { moderation } from './moderation';
import { pages } from './pages';
import { places } from './places';
import type { Services } from './ports';
import { reports } from './reports';
import { rides } from './rides';
import { share } from './share';
import { upkeep } from './upkeep';

/** Every feature of the server. The forecast is first because most requests are for it. */
export const createFeatures = (services: Services): [ForecastFeature, ...Feature[]] => [
  forecast(services),
  upkeep(services),
  accounts(services),
  alerts(services),
  businesses(services),
  inbox(services),
  market(services),
  media(services),
  moderation(services),
  pages(services),
  places(),
  reports(services),
  rides(services),
  share(services),
];
