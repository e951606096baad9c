import type { LocalTime } from '@sidelight/contracts';

/** The picker is open while it is mounted. The caller unmounts it after either callback. */
export interface DateTimePickerProps {
  title: string;
  initialValue: LocalTime;
  onConfirm: (value: LocalTime) => void;
  onClose: () => void;
}
