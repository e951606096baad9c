import type { NotificationKind } from '@sidelight/contracts';
import type { PushPayload } from '../../backend/src/adapters/pushPayload.ts';
import type { PushSender } from '../../backend/src/adapters/pushSender.ts';
import type { PushDevice } from '../../backend/src/models/pushDevice.model.ts';

export interface RecordedPush {
  userId: string;
  kind: NotificationKind;
  payload: PushPayload;
}

/** Records and prints each push instead of sending it. */
export class RecordingPushSender implements PushSender {
  readonly pushes: RecordedPush[] = [];
  readonly devices: PushDevice[] = [];

  constructor(private readonly printLine: (line: string) => void) {}

  send(userId: string, kind: NotificationKind, payload: PushPayload): Promise<void> {
    this.pushes.push({ userId, kind, payload });
    this.printLine(`Push (${kind}) to ${userId}: ${payload.title}`);
    return Promise.resolve();
  }

  register(device: PushDevice): Promise<void> {
    this.devices.push(device);
    return Promise.resolve();
  }
}
