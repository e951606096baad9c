import { AdjustableClock } from './adjustableClock.ts';
import { ConsoleMailer } from './consoleMailer.ts';
import { RecordingPushSender } from './recordingPushSender.ts';

export interface DevelopmentAdapters {
  clock: AdjustableClock;
  mailer: ConsoleMailer;
  pushSender: RecordingPushSender;
}

export function createDevelopmentAdapters(printLine: (line: string) => void): DevelopmentAdapters {
  return {
    clock: new AdjustableClock(),
    mailer: new ConsoleMailer(printLine),
    pushSender: new RecordingPushSender(printLine),
  };
}
