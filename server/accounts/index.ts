import type { Feature } from '../feature';
import type { Services } from '../ports';
import { authRoutes } from './authRoutes';
import { profileRoutes } from './profileRoutes';

export const accounts = (services: Services): Feature => ({
  routes: [...authRoutes(services), ...profileRoutes(services)],
});
