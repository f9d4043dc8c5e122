/** Calls an endpoint over HTTP. Whatever goes wrong comes out as an `ApiError` fit to be shown. */
import { translator, type Locale } from '../i18n';
import type { ArgsOf, Endpoint, OutputOf } from './endpoint';
import type { ProblemBody, ProblemCode } from './problems';

const REQUEST_TIMEOUT_MS = 12_000;

export class ApiError extends Error {
  constructor(
    /** `dropped`: the person backed out of signing in, so there is nothing to tell them. */
    readonly code: ProblemCode | 'unreachable' | 'offline' | 'dropped',
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export interface Connection {
  apiUrl: string;
  locale: Locale;
  token?: string;
  idempotencyKey?: string;
}

export const headersFor = ({
  locale,
  token,
  idempotencyKey,
}: Connection): Record<string, string> => ({
  'Accept-Language': locale,
  ...(token && { Authorization: `Bearer ${token}` }),
  ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
});

export const refusal = ({ error }: ProblemBody): ApiError =>
  new ApiError(error.code, error.message, error.fields);

export const unreachable = (locale: Locale): ApiError =>
  new ApiError('unreachable', translator(locale)('problems.unreachable'));

function addressOf(
  { path, method }: Endpoint,
  params: Record<string, string> = {},
  input = {},
): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const query = Object.entries(method === 'GET' ? input : {})
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]): [string, string] => [name, String(value)]);
  return query.length > 0 ? `${filled}?${new URLSearchParams(query)}` : filled;
}

export async function request<E extends Endpoint>(
  connection: Connection,
  endpoint: E,
  { params, input }: ArgsOf<E>,
): Promise<OutputOf<E>> {
  const body = endpoint.method === 'GET' ? undefined : JSON.stringify(input);
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(connection.apiUrl + addressOf(endpoint, params, input), {
      method: endpoint.method,
      headers: { ...headersFor(connection), ...(body && { 'Content-Type': 'application/json' }) },
      body,
      signal: timeout.signal,
    });
    const answer: unknown = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw refusal(answer as ProblemBody);
    return answer as OutputOf<E>;
  } catch (error) {
    throw error instanceof ApiError ? error : unreachable(connection.locale);
  } finally {
    clearTimeout(timer);
  }
}
