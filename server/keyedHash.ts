import { createHmac } from 'node:crypto';
import type { Settings } from './ports';

/** Without the secret, a table of these tells nobody which codes, addresses or numbers it holds. */
export const keyedHash = ({ codeSecret }: Settings, text: string): Buffer =>
  createHmac('sha256', codeSecret).update(text).digest();
