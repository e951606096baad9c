import type { AccountServerEvents } from './account.ts';
import type { LocationClientEvents, LocationServerEvents } from './locationFix.ts';
import type { ChatClientEvents, ChatServerEvents } from './message.ts';
import type { MilestoneServerEvents } from './milestone.ts';
import type { NotificationServerEvents } from './notification.ts';
import type { AlbumServerEvents } from './photo.ts';
import type { WalkServerEvents } from './walk.ts';

export interface ServerEvents
  extends
    AccountServerEvents,
    AlbumServerEvents,
    ChatServerEvents,
    LocationServerEvents,
    MilestoneServerEvents,
    NotificationServerEvents,
    WalkServerEvents {}

export interface ClientEvents extends ChatClientEvents, LocationClientEvents {}
