/** The one place where anything thrown during a request becomes an error answer. */
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { PROBLEMS, type ProblemBody, type ProblemCode } from '../../core/api/problems';
import { formatWait } from '../../core/format';
import { say, translator, type Translate } from '../../core/i18n';
import { localeOf } from './locale';
import { Problem } from './problem';

const BY_HTTP_STATUS: Record<number, ProblemCode> = {
  400: 'invalid',
  413: 'too_large',
  415: 'unsupported_type',
};

/** SQLSTATE codes, and the socket errors of a database that is away. */
const BY_ERROR_CODE: [RegExp, ProblemCode][] = [
  [/^23503$/, 'not_found'], // foreign_key_violation
  [/^23505$/, 'conflict'], // unique_violation
  [/^23514$/, 'invalid'], // check_violation
  [/^(08|40|53|57)...$/, 'unavailable'], // connection, deadlock, resources, shutdown
  [/^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/, 'unavailable'],
];

/** The errors that pg raises itself have no code. */
const LOST_CONNECTION =
  /^Connection terminated|^timeout exceeded|^Query read timeout|is not queryable$/;

function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const {
    status = 0,
    code = '',
    message = '',
  } = Object(error) as Partial<{ status: number; code: string; message: string }>;
  const known = BY_HTTP_STATUS[status] ?? BY_ERROR_CODE.find(([codes]) => codes.test(code))?.[1];
  return new Problem(known ?? (LOST_CONNECTION.test(message) ? 'unavailable' : 'internal'));
}

/** Sets the answer's status and headers for an error, and puts the error into words. */
export function explain(
  error: unknown,
  response: Response,
  t: Translate,
  log: Logger,
): ProblemBody['error'] {
  const { code, details } = toProblem(error);
  if (PROBLEMS[code] >= 500) log.error({ err: error }, 'a request failed');
  response.status(PROBLEMS[code]);
  const values = { ...details.values };
  if (details.waitMs !== undefined) {
    response.set('Retry-After', String(Math.max(1, Math.ceil(details.waitMs / 1000))));
    values.wait = formatWait(t, details.waitMs);
  }
  const fields =
    details.fields &&
    Object.fromEntries(Object.entries(details.fields).map(([name, why]) => [name, say(t, why)]));
  return { code, message: say(t, { key: `problems.${code}`, values }), fields };
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    if (response.headersSent) response.destroy();
    else response.json({ error: explain(error, response, translator(localeOf(request)), log) });
  };
}
