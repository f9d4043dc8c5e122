import { pino, type DestinationStream, type Logger } from 'pino';

const PERSONAL = /[^\s@<>"']+@[\w-]+(\.[\w-]+)*\.[a-z]{2,}|\+\d{8,15}/gi;

/** Errors carry more than they should be logged with: PostgreSQL's quote rows, SMTP's addresses. */
function describeError(error: unknown): object {
  const { name, code, stack, message } = Object(error) as NodeJS.ErrnoException;
  return { type: name, code, stack: (stack ?? message ?? String(error)).replace(PERSONAL, '…') };
}

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
