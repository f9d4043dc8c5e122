import type { Feature } from '../feature';
import type { Services } from '../ports';
import { rideRoutes } from './rideRoutes';
import { seatRoutes } from './seatRoutes';

export const rides = ({ settings }: Services): Feature => ({
  routes: [...rideRoutes(settings), ...seatRoutes(settings)],
});
