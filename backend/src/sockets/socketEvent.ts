import type { ClientEvents } from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { toApiError } from '../errors.ts';
import type { ClientSocket } from './socketTypes.ts';

type Acknowledge = (result: unknown) => void;

/** Acknowledges the event, if the client asks for that, with the result of `handleEvent` or with `{ error }`. */
export function registerEventHandler(
  context: ServiceContext,
  socket: ClientSocket,
  eventName: keyof ClientEvents,
  handleEvent: (payload: unknown) => Promise<unknown>,
): void {
  async function getResult(payload: unknown): Promise<unknown> {
    try {
      return await handleEvent(payload);
    } catch (error) {
      return { error: toApiError(error, context.logger).toBody() };
    }
  }

  socket.on(eventName, (...eventArguments) => {
    const acknowledge = eventArguments.find((argument): argument is Acknowledge => typeof argument === 'function');
    void getResult(eventArguments[0]).then(acknowledge);
  });
}
