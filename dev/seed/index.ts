import { seedAccounts } from './accounts';
import { seedBusinesses } from './businesses';
import type { Cast, Stage } from './context';
import { seedMarket } from './market';
import { seedReports } from './reports';
import { seedRides } from './rides';

/** Fills an empty, migrated database with fictional people and what they posted. */
export async function seed(stage: Stage): Promise<Cast> {
  const aheadMs = stage.clock.now().getTime() - Date.now();
  const cast = await seedAccounts(stage);
  for (const part of [seedMarket, seedBusinesses, seedRides, seedReports]) {
    await part(stage, cast);
    stage.clock.set(Date.now() + aheadMs);
  }
  return cast;
}
