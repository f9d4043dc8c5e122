import { exportApp, serveApp } from '../../../dev/exportedApp';
import requirePostgres from '../../support/requirePostgres';

export default async function setup() {
  await requirePostgres();
  exportApp();
  const { url, stop } = await serveApp();
  process.env.APP_URL = url;
  return stop;
}
