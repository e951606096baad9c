import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, type EditableWalkField, type Walk } from '@sidelight/contracts';
import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Notice } from '../../components/Notice.tsx';
import { TextField, type TextFieldProps } from '../../components/TextField.tsx';
import { spacing } from '../../config/theme.ts';
import { CapacityField } from './CapacityField.tsx';
import { CoverField } from './CoverField.tsx';
import { FieldHint } from './FormField.tsx';
import { MeetingPointField, RouteField } from './MapFields.tsx';
import { TimeField } from './TimeField.tsx';
import { useMapScreens } from './useMapScreens.ts';
import type { WalkFormState } from './useWalkForm.ts';
import { EDITOR_FIELDS, type FieldMessages } from './walkForm.ts';

export interface WalkFormFieldsHandle {
  scrollToFirstError: (errors: FieldMessages) => void;
}

interface WalkFormFieldsProps {
  ref: Ref<WalkFormFieldsHandle>;
  walk: Walk | undefined;
  formState: WalkFormState;
  isSaving: boolean;
  onRetry: () => void;
  /** Shown below the last field. */
  children: ReactNode;
}

export function WalkFormFields({
  ref,
  walk,
  formState,
  isSaving,
  onRetry,
  children,
}: WalkFormFieldsProps): ReactElement {
  const { form, errors, lockReasons, changeForm } = formState;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState(() => new Map<EditableWalkField, View | null>());
  const openMapScreen = useMapScreens(form, changeForm);
  const confirmedCount = walk?.confirmedCount ?? 1;
  const isCopy = walk?.status === 'draft' && walk.sourceWalkId !== null;
  const hasEnded = 'title' in lockReasons;
  const hasCoverField = !('cover' in lockReasons) || walk?.coverUrl !== null;

  useImperativeHandle(ref, () => ({
    scrollToFirstError(fieldErrors) {
      const field = EDITOR_FIELDS.find((name) => name in fieldErrors);
      if (!field || !contentRef.current) return;
      fieldViews.get(field)?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.md) });
      });
    },
  }));

  function registerFields(...fields: EditableWalkField[]): Ref<View> {
    return (view) => fields.forEach((field) => fieldViews.set(field, view));
  }

  function getTextFieldProps(field: 'title' | 'description'): Omit<TextFieldProps, 'label'> {
    const isLocked = field in lockReasons;
    return {
      value: form[field],
      error: errors[field],
      icon: isLocked ? 'lock-closed' : undefined,
      readOnly: isLocked,
      onChangeText: (text) => changeForm({ [field]: text }),
    };
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={spacing.xxl * 2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, isSaving && styles.saving]}>
        {hasEnded && <Notice icon="lock-closed" color="secondaryText" title="Ended" message={lockReasons.title} />}
        {isCopy && (
          <Notice
            icon="repeat"
            color="primaryTint"
            title="Hosting again"
            message="Check the date and publish. Then you can invite the same group."
          />
        )}
        {hasCoverField && (
          <View ref={registerFields('cover')} collapsable={false}>
            <CoverField
              coverUrl={walk?.coverUrl ?? null}
              coverChange={formState.coverChange}
              error={errors.cover}
              isLocked={'cover' in lockReasons}
              isSaving={isSaving}
              onChange={formState.changeCover}
              onRetry={onRetry}
            />
          </View>
        )}
        <View ref={registerFields('title')} collapsable={false}>
          <TextField
            label="Title"
            placeholder="The harbour at blue hour"
            lengthLimit={MAX_TITLE_LENGTH}
            {...getTextFieldProps('title')}
            enterKeyHint="done"
          />
        </View>
        <View ref={registerFields('description')} collapsable={false}>
          <TextField
            label="Description"
            placeholder="What you’ll shoot and what to bring"
            lengthLimit={MAX_DESCRIPTION_LENGTH}
            {...getTextFieldProps('description')}
            multiline
          />
        </View>
        <View ref={registerFields('startAt', 'endAt')} collapsable={false}>
          <TimeField formState={formState} hasHints={!hasEnded} />
        </View>
        <View ref={registerFields('capacity')} collapsable={false}>
          <CapacityField
            capacity={form.capacity}
            confirmedCount={confirmedCount}
            error={errors.capacity}
            isLocked={'capacity' in lockReasons}
            onChange={(capacity) => changeForm({ capacity })}
          />
        </View>
        <View ref={registerFields('meetingPoint')} collapsable={false}>
          <MeetingPointField
            meetingPoint={form.meetingPoint}
            error={errors.meetingPoint}
            isLocked={'meetingPoint' in lockReasons}
            onPress={() => openMapScreen('MeetingPointPicker')}
          />
        </View>
        <View ref={registerFields('route')} collapsable={false} style={styles.routeField}>
          <RouteField
            route={form.route}
            hasMeetingPoint={form.meetingPoint !== null}
            error={errors.route}
            onPress={() => openMapScreen(form.meetingPoint ? 'RouteEditor' : 'MeetingPointPicker')}
          />
          {confirmedCount > 1 && !hasEnded && (
            <FieldHint icon="notifications">
              If you change the meeting point or route, we tell everyone with a spot.
            </FieldHint>
          )}
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  saving: { pointerEvents: 'none' },
  routeField: { gap: spacing.sm },
});
