import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'winston';

/** Forwards the job queue's warnings and errors, without their metadata, which holds job payloads. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level: string, message: string) => {
    logger.log(level === 'error' || level === 'warning' ? 'warn' : 'debug', message);
  });
}
