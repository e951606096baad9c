import {
  DEFAULT_CAPACITY,
  MINUTE_MS,
  parseLocalTime,
  type LocalTime,
  type MeetingPoint,
  type Route,
} from '@sidelight/contracts';
import { create } from 'zustand';

/** The values of the walk editor. Times are local to the meeting point. */
export interface WalkForm {
  title: string;
  description: string;
  startAt: LocalTime | null;
  endAt: LocalTime | null;
  capacity: number;
  meetingPoint: MeetingPoint | null;
  route: Route | null;
}

interface WalkEditorState extends WalkForm {
  /** The editor whose form this is. A notification can lead to a second editor above the first. */
  editorId: string | null;
  setMeetingPoint: (meetingPoint: MeetingPoint) => void;
  setRoute: (route: Route | null) => void;
}

export const EMPTY_WALK_FORM: WalkForm = {
  title: '',
  description: '',
  startAt: null,
  endAt: null,
  capacity: DEFAULT_CAPACITY,
  meetingPoint: null,
  route: null,
};

/** Passes the walk editor's form to the meeting point picker and the route editor, and their results back. */
export const useWalkEditorStore = create<WalkEditorState>((set) => ({
  ...EMPTY_WALK_FORM,
  editorId: null,
  setMeetingPoint: (meetingPoint) => set({ meetingPoint }),
  setRoute: (route) => set({ route }),
}));

/** Null until the form has an end after its start. */
export function getTimeWindowMinutes({ startAt, endAt }: Pick<WalkForm, 'startAt' | 'endAt'>): number | null {
  if (startAt === null || endAt === null || endAt <= startAt) return null;
  return (parseLocalTime(endAt).getTime() - parseLocalTime(startAt).getTime()) / MINUTE_MS;
}
