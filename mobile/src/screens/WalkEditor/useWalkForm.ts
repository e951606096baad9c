import { getEditRestriction, type LightPreview, type Walk, type WalkUpdate } from '@sidelight/contracts';
import { useState } from 'react';
import { useLightPreview, type CoverChange } from '../../api/hosting.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { EMPTY_WALK_FORM, type WalkForm } from '../../stores/walkEditorStore.ts';
import { EDITOR_FIELDS, getChangedValues, toWalkForm, toWalkUpdate, type FieldMessages } from './walkForm.ts';

export interface WalkFormState {
  form: WalkForm;
  coverChange: CoverChange;
  preview: LightPreview | undefined;
  errors: FieldMessages;
  /** Why each locked field is locked. */
  lockReasons: FieldMessages;
  hasUnsavedChanges: boolean;
  hasChangedStart: boolean;
  changeForm: (values: Partial<WalkForm>) => void;
  changeCover: (coverChange: CoverChange) => void;
  setErrors: (errors: FieldMessages) => void;
  createUpdate: () => WalkUpdate;
}

/** Keeps only the host's edits, so that untouched fields follow `walk` when it is fetched again. */
export function useWalkForm(walk: Walk | undefined): WalkFormState {
  const [edits, setEdits] = useState<Partial<WalkForm>>({});
  const [coverChange, setCoverChange] = useState<CoverChange>();
  const [errors, setErrors] = useState<FieldMessages>({});
  const lockReasons = getLockReasons(walk, useCurrentTime());

  const savedForm = walk ? toWalkForm(walk) : EMPTY_WALK_FORM;
  const form = { ...savedForm, ...omitFields(edits, Object.keys(lockReasons)) };
  const allowedCoverChange = lockReasons.cover ? undefined : coverChange;
  const changedValues = getChangedValues(form, savedForm);

  const { meetingPoint, startAt, endAt } = form;
  const isTimeLocked = lockReasons.startAt !== undefined;
  const { data: unsavedPreview } = useLightPreview(
    meetingPoint && startAt && endAt && !isTimeLocked
      ? { lat: meetingPoint.lat, lng: meetingPoint.lng, startAt, endAt }
      : null,
  );

  function changeForm(values: Partial<WalkForm>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...values }));
    setErrors((previousErrors) => omitFields(previousErrors, Object.keys(values)));
  }

  function changeCover(nextCoverChange: CoverChange): void {
    setCoverChange(nextCoverChange);
    setErrors((previousErrors) => omitFields(previousErrors, ['cover']));
  }

  function createUpdate(): WalkUpdate {
    const values = walk ? changedValues : toWalkUpdate(form);
    if (!meetingPoint) return { ...values, startAt, endAt, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
    // A new meeting point can be in another zone, in which the server must read the local times again.
    return values.meetingPoint && !isTimeLocked ? { ...values, startAt, endAt } : values;
  }

  return {
    form,
    coverChange: allowedCoverChange,
    preview: isTimeLocked && walk?.status === 'published' ? walk : unsavedPreview,
    errors,
    lockReasons,
    hasUnsavedChanges: allowedCoverChange !== undefined || Object.keys(changedValues).length > 0,
    hasChangedStart: startAt !== savedForm.startAt,
    changeForm,
    changeCover,
    setErrors,
    createUpdate,
  };
}

function getLockReasons(walk: Walk | undefined, now: Date): FieldMessages {
  const lockReasons: FieldMessages = {};
  for (const field of EDITOR_FIELDS) {
    const restriction = walk && getEditRestriction(walk, field, now);
    if (restriction) lockReasons[field] = restriction.message;
  }
  return lockReasons;
}

function omitFields<Values extends object>(values: Values, fields: string[]): Partial<Values> {
  return Object.fromEntries(Object.entries(values).filter(([field]) => !fields.includes(field))) as Partial<Values>;
}
