import { getFieldErrors, meetingPointSchema, type MeetingPoint } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAddressLookup } from '../../../api/geo.ts';
import { AppText } from '../../../components/AppText.tsx';
import { Button } from '../../../components/Button.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.tsx';
import { TextField } from '../../../components/TextField.tsx';
import { spacing } from '../../../config/theme.ts';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.ts';
import { PinLabelSheet } from './PinLabelSheet.tsx';
import { editPinLabel, getPinLabel, type Pin, type PinLabel } from './pinState.ts';

/** The title is set large only where the screen has this much width for each of its characters. */
const MIN_WIDTH_PER_LARGE_CHARACTER = 18;

/** Without a name, the first part of the address is the title. */
function formatPinLabel(label: PinLabel | null): { title: string; subtitle: string } {
  if (!label) return { title: 'Dropped pin', subtitle: 'The address didn’t load.' };
  const parts = [label.name.trim(), ...label.address.split(', ')].filter(Boolean);
  const [title = 'Dropped pin', ...otherParts] = Array.from(new Set(parts));
  return { title, subtitle: otherParts.join(', ') || 'Add a name to help people find it.' };
}

function PinSummary({ label }: { label: PinLabel | null }): ReactElement {
  const { title, subtitle } = formatPinLabel(label);
  const { width, fontScale } = useWindowDimensions();
  const isTitleLarge = width / fontScale / title.length >= MIN_WIDTH_PER_LARGE_CHARACTER;
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant={isTitleLarge ? 'title' : 'heading'} numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="label" weight="regular" color="secondaryText" numberOfLines={1}>
        {subtitle}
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
        <IconButton icon="create-outline" label="Edit name and address" onPress={() => setIsEditingLabel(true)} />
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
          onChange={(changedLabel) => onPinChange(editPinLabel(pin, label, changedLabel))}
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
