import {
  getFieldErrors,
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  reportInputSchema,
  type ReportReason,
  type ReportTargetType,
} from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSendReport } from '../../api/reports.ts';
import { getErrorMessage } from '../../api/requestError.ts';
import { spacing } from '../../config/theme.ts';
import { showSuccessToast } from '../../stores/toastStore.ts';
import { AppText } from '../AppText.tsx';
import { Button } from '../Button.tsx';
import { FieldError } from '../FieldError.tsx';
import type { IconName } from '../Icon.tsx';
import { IconTile } from '../IconTile.tsx';
import { ListRow } from '../ListRow.tsx';
import { Sheet } from '../Sheet.tsx';
import { TextField } from '../TextField.tsx';

const REASON_ICONS: Record<ReportReason, IconName> = {
  harassment: 'hand-left-outline',
  inappropriate: 'eye-off-outline',
  safety: 'shield-outline',
  spam: 'megaphone-outline',
  other: 'ellipsis-horizontal',
};

interface ReportSheetProps {
  targetType: ReportTargetType;
  targetId: string;
  onClose: () => void;
}

export function ReportSheet(props: ReportSheetProps): ReactElement {
  const title = `Report this ${props.targetType === 'user' ? 'profile' : props.targetType}`;
  return (
    <Sheet label={title} onClose={props.onClose}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="secondaryText">Only our moderators see who sent a report.</AppText>
      </View>
      <ReportForm {...props} />
    </Sheet>
  );
}

// The form's state lives inside the sheet's portal. State above it would reach the text input one render late.
function ReportForm({ targetType, targetId, onClose }: ReportSheetProps): ReactElement {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');
  const [detailsError, setDetailsError] = useState<string>();
  const report = useSendReport();

  function submitReport(): void {
    const result = reportInputSchema.safeParse({ targetType, targetId, reason, details });
    setDetailsError(result.success ? undefined : getFieldErrors(result.error).details);
    if (!result.success) return;
    report.mutate(result.data, {
      onSuccess: () => {
        showSuccessToast('Report sent. Thanks for telling us.');
        onClose();
      },
    });
  }

  // The reasons and the text field are separate steps, because together they do not fit above the keyboard.
  if (reason === null) return <ReasonList onSelect={setReason} />;
  return (
    <>
      <ListRow
        leading={<IconTile icon={REASON_ICONS[reason]} color="primaryTint" />}
        title={REPORT_REASON_LABELS[reason]}
        trailing={
          <Button
            label="Change"
            accessibilityLabel="Change reason"
            variant="link"
            size="small"
            onPress={() => setReason(null)}
          />
        }
      />
      <TextField
        label="What happened?"
        isOptional
        multiline
        value={details}
        lengthLimit={MAX_REPORT_DETAILS_LENGTH}
        error={detailsError}
        onChangeText={setDetails}
      />
      <FieldError message={report.isError ? getErrorMessage(report.error) : undefined} />
      <Button label="Send report" isBusy={report.isPending} onPress={submitReport} />
    </>
  );
}

function ReasonList({ onSelect }: { onSelect: (reason: ReportReason) => void }): ReactElement {
  return (
    <View>
      {REPORT_REASONS.map((reason) => (
        <ListRow
          key={reason}
          leading={<IconTile icon={REASON_ICONS[reason]} />}
          title={REPORT_REASON_LABELS[reason]}
          hasChevron
          onPress={() => onSelect(reason)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});
