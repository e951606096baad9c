import { getFieldErrors, meetingPointSchema, type MeetingPoint } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddressLookup } from '../../../api/geo.ts';
import { AppText } from '../../../components/AppText.tsx';
import { Button } from '../../../components/Button.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.tsx';
import { TextField } from '../../../components/TextField.tsx';
import { spacing } from '../../../config/theme.ts';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.ts';
import { PinLabelSheet } from './PinLabelSheet.tsx';
import { createPin, getPinLabel, type Pin, type PinLabel } from './pinState.ts';

const MAX_LARGE_TITLE_LENGTH = 18;

function PinSummary({ label }: { label: PinLabel | null }): ReactElement {
  const [title = 'Dropped pin', ...details] = label
    ? new Set([label.name, ...label.address.split(', ')].filter(Boolean))
    : [];
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="label" weight="regular" color="secondaryText" numberOfLines={1}>
        {label
          ? [details.join(', '), 'drag the map to adjust'].filter(Boolean).join(' · ')
          : 'The address didn’t load.'}
      </AppText>
    </View>
  );
}

interface MeetingPointFormProps {
  pin: Pin;
  note: string;
  isPinMoving: boolean;
  isSaving: boolean;
  onPinChange: (pin: Pin) => void;
  onNoteChange: (note: string) => void;
  onSubmit: (meetingPoint: MeetingPoint) => void;
}

export function MeetingPointForm({
  pin,
  note,
  isPinMoving,
  isSaving,
  onPinChange,
  onNoteChange,
  onSubmit,
}: MeetingPointFormProps): ReactElement {
  const [isEditingLabel, setIsEditingLabel] = useState(false);
  const isPinSettled = useDebouncedValue(pin.point) === pin.point;
  const lookup = useAddressLookup(isPinSettled && !pin.chosenLabel ? pin.point : null);
  const label = getPinLabel(pin, lookup.data);
  const isLabelLoading = !label && !lookup.isError;

  const validation = meetingPointSchema.safeParse({ ...pin.point, ...label, note });
  const errors = validation.error ? getFieldErrors(validation.error) : {};

  function submitMeetingPoint(): void {
    if (validation.success) onSubmit(validation.data);
    else if (errors.name ?? errors.address) setIsEditingLabel(true);
  }

  return (
    <>
      <View style={styles.header}>
        {isLabelLoading ? (
          <Skeleton style={styles.summary}>
            <SkeletonBlock width="60%" height={22} />
            <SkeletonBlock width="85%" height={12} />
          </Skeleton>
        ) : (
          <PinSummary label={label} />
        )}
        {!label && lookup.isError && (
          <IconButton icon="refresh" label="Retry the address" color="warning" onPress={() => void lookup.refetch()} />
        )}
        <IconButton icon="pencil" label="Edit name and address" onPress={() => setIsEditingLabel(true)} />
      </View>
      <TextField
        label="How will people find you?"
        isOptional
        placeholder="On the front steps"
        value={note}
        onChangeText={onNoteChange}
        error={errors.note}
        enterKeyHint="done"
      />
      <Button
        label="Set meeting point"
        isDisabled={isLabelLoading || isPinMoving}
        isBusy={isSaving}
        onPress={submitMeetingPoint}
      />
      {isEditingLabel && (
        <PinLabelSheet
          initialLabel={label}
          onChange={(changedLabel) => onPinChange(createPin(pin.point, changedLabel))}
          onClose={() => setIsEditingLabel(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48 },
  summary: { flex: 1 },
});
