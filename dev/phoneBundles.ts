/** The phone entry as Hermes bytecode, for the bundle check and the benchmark. */
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { EXPO_ENV } from './expoEnv';

export const MOST_BYTECODE_MB = 5.9;
const OUT = '.cache/phone';

export function exportPhoneBundles(): { platform: string; path: string; megabytes: number }[] {
  execSync(`npx expo export --platform ios --platform android --source-maps --output-dir ${OUT}`, {
    env: { EXPO_PUBLIC_API_URL: 'https://yalla-yam.example', ...process.env, ...EXPO_ENV },
    stdio: 'pipe',
  });
  const { fileMetadata } = JSON.parse(readFileSync(`${OUT}/metadata.json`, 'utf8'));
  return ['ios', 'android'].map((platform) => {
    const path = `${OUT}/${fileMetadata[platform].bundle}`;
    return { platform, path, megabytes: statSync(path).size / 1e6 };
  });
}
