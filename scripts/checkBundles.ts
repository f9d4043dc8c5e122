/**
 * Exports the iOS and Android bundles, and fails if they or the built server hold anything from
 * `dev/`, or if the phone's bytecode has outgrown its budget. Run `npm run build` first.
 */
import { readFileSync } from 'node:fs';
import { MOST_BYTECODE_MB, exportPhoneBundles } from '../dev/phoneBundles';

const DEV_ONLY = /^(\.\.)?\/?(dev|tests|bench)\/|node_modules\/react-native-web\//;
const faults: string[] = [];

function checkSources(bundle: string, mustHold: string): void {
  const sources: string[] = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources;
  if (!sources.includes(mustHold)) faults.push(`${bundle} does not hold ${mustHold}`);
  for (const source of sources) if (DEV_ONLY.test(source)) faults.push(`${bundle} holds ${source}`);
}

checkSources('dist/main.js', '../server/main.ts');
checkSources('dist/admin.js', '../server/admin.ts');
for (const { platform, path, megabytes } of exportPhoneBundles()) {
  checkSources(path, '/device/phone.ts');
  console.log(`${platform} bytecode: ${megabytes.toFixed(2)} MB`);
  if (megabytes > MOST_BYTECODE_MB) faults.push(`${path} is over ${MOST_BYTECODE_MB} MB`);
}

console.log(faults.join('\n') || 'No bundle holds anything from dev/.');
process.exitCode = Number(faults.length > 0);
