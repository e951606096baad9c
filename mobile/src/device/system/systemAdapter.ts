import type { Point } from '@sidelight/contracts';

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
}

export interface SystemAdapter {
  is24HourClock: () => boolean;
  openSettings: () => Promise<void>;
  /** Opens walking directions in the phone's maps app. */
  openDirections: (destination: Point) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Resolves when the share sheet closes, whether or not the PNG was shared. */
  shareImage: (uri: string) => Promise<void>;
  /** Opens the calendar's own editor, where the user saves or discards the event. */
  openCalendarEvent: (event: CalendarEvent) => Promise<void>;
  /** Reports the link that launched the app, then each later one. Returns a function that unsubscribes. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
}
