export interface DateTimePickerProps {
  onClose: () => void;
}
