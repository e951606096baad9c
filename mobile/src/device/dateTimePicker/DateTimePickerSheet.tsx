import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Sheet } from '../../components/Sheet.tsx';

interface DateTimePickerSheetProps {
  title: string;
  isValid?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a picker that has no dialog of its own. */
export function DateTimePickerSheet({
  title,
  isValid = true,
  onConfirm,
  onClose,
  children,
}: DateTimePickerSheetProps): ReactElement {
  return (
    <Sheet label={title} onClose={onClose}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
      <Button label="Set time" isDisabled={!isValid} onPress={onConfirm} />
    </Sheet>
  );
}
