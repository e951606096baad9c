import {
  getFieldErrors,
  MAX_MEETING_ADDRESS_LENGTH,
  MAX_MEETING_NAME_LENGTH,
  meetingPointSchema,
  type FieldErrors,
} from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText.tsx';
import { Button } from '../../../components/Button.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { TextField } from '../../../components/TextField.tsx';
import type { PinLabel } from './pinState.ts';

const labelSchema = meetingPointSchema.pick({ name: true, address: true });

function getLabelErrors(label: PinLabel): FieldErrors | null {
  const { error } = labelSchema.safeParse(label);
  return error ? getFieldErrors(error) : null;
}

interface PinLabelSheetProps {
  initialLabel: PinLabel | null;
  /** Called on every keystroke, so that dismissing the sheet loses nothing. */
  onChange: (label: PinLabel) => void;
  onClose: () => void;
}

/** Holds the text itself: props reach a sheet's portal one render late, which makes the caret jump. */
function PinLabelForm({ initialLabel, onChange, onClose }: PinLabelSheetProps): ReactElement {
  const [label, setLabel] = useState(initialLabel ?? { name: '', address: '' });
  const [errors, setErrors] = useState(() => initialLabel && getLabelErrors(initialLabel));

  function updateLabel(changes: Partial<PinLabel>): void {
    const changedLabel = { ...label, ...changes };
    setLabel(changedLabel);
    setErrors(null);
    onChange(changedLabel);
  }

  function submitLabel(): void {
    const labelErrors = getLabelErrors(label);
    if (labelErrors) setErrors(labelErrors);
    else onClose();
  }

  return (
    <>
      <TextField
        label="Name"
        isOptional
        placeholder="The fountain, a café, a tram stop"
        value={label.name}
        onChangeText={(name) => updateLabel({ name })}
        lengthLimit={MAX_MEETING_NAME_LENGTH}
        error={errors?.name}
      />
      <TextField
        label="Address"
        placeholder="Street and city"
        value={label.address}
        onChangeText={(address) => updateLabel({ address })}
        lengthLimit={MAX_MEETING_ADDRESS_LENGTH}
        error={errors?.address}
        enterKeyHint="done"
        onSubmitEditing={submitLabel}
      />
      <Button label="Done" onPress={submitLabel} />
    </>
  );
}

export function PinLabelSheet(props: PinLabelSheetProps): ReactElement {
  return (
    <Sheet label="Name and address" onClose={props.onClose}>
      <AppText role="heading" variant="heading">
        Name and address
      </AppText>
      <PinLabelForm {...props} />
    </Sheet>
  );
}
