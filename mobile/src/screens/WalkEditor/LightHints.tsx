import { formatTimeZoneName, type LightPreview } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText.tsx';
import { describeLight } from '../../components/light/lightDescription.ts';
import { getTimeZoneSuffix } from '../../utils/timeFormat.ts';
import { FieldHint } from './FormField.tsx';

/** The light of the chosen time window, and its time zone when that differs from the phone's. */
export function LightHints({ preview }: { preview: LightPreview }): ReactElement {
  const description = preview.light && describeLight(preview.light, new Date(preview.startAt), new Date(preview.endAt));
  return (
    <>
      {description && (
        <FieldHint icon={description.icon} iconColor={description.color}>
          <AppText variant="caption" weight="bold" color={description.color}>
            {description.label}
          </AppText>
          {` · ${description.detail}`}
        </FieldHint>
      )}
      {getTimeZoneSuffix(preview) !== '' && (
        <FieldHint icon="globe-outline">In {formatTimeZoneName(preview.timeZone)}, as at the meeting point.</FieldHint>
      )}
    </>
  );
}
