import type { Request } from 'express';
import { pickLocale, type Locale } from '../../core/i18n';

/** The language that a request asks to be answered in. */
export const localeOf = (request: Request, otherwise: Locale = 'he'): Locale =>
  pickLocale([...request.acceptsLanguages(), otherwise]);
