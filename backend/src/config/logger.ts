import winston, { type Logger } from 'winston';

export function createLogger(level: 'info' | 'warn' | 'error'): Logger {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

/** Selects the loggable part of an error. Its other properties can hold row values, coordinates or credentials. */
export function describeError(error: unknown): { errorCode?: string; stack?: string } {
  if (!(error instanceof Error)) return { stack: String(error) };
  return { errorCode: 'code' in error ? String(error.code) : undefined, stack: error.stack };
}
