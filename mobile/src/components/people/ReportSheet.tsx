import {
  getFieldErrors,
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  reportInputSchema,
  type FieldErrors,
  type ReportReason,
  type ReportTargetType,
} from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSendReport } from '../../api/reports.ts';
import { getErrorMessage } from '../../api/requestError.ts';
import { sizes, spacing } from '../../config/theme.ts';
import { showSuccessToast } from '../../stores/toastStore.ts';
import { AppText } from '../AppText.tsx';
import { Button } from '../Button.tsx';
import { FieldError } from '../FieldError.tsx';
import { Icon } from '../Icon.tsx';
import { Sheet } from '../Sheet.tsx';
import { TextField } from '../TextField.tsx';
import { Touchable } from '../Touchable.tsx';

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
  const [reason, setReason] = useState<ReportReason>();
  const [details, setDetails] = useState('');
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const report = useSendReport();

  function selectReason(selectedReason: ReportReason): void {
    setReason(selectedReason);
    setFieldErrors({});
  }

  function submitReport(): void {
    const result = reportInputSchema.safeParse({ targetType, targetId, reason, details });
    setFieldErrors(result.success ? {} : getFieldErrors(result.error));
    if (!result.success) return;
    report.mutate(result.data, {
      onSuccess: () => {
        showSuccessToast('Report sent. Thanks for telling us.');
        onClose();
      },
    });
  }

  return (
    <>
      <View role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === reason}
            aria-label={REPORT_REASON_LABELS[option]}
            pressedScale={0.98}
            onPress={() => selectReason(option)}
            style={styles.reason}
          >
            <Icon
              name={option === reason ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={option === reason ? 'primaryTint' : 'secondaryText'}
            />
            <AppText variant="strong" style={styles.reasonLabel}>
              {REPORT_REASON_LABELS[option]}
            </AppText>
          </Touchable>
        ))}
      </View>
      <FieldError message={fieldErrors.reason} />
      <TextField
        label="What happened?"
        isOptional
        multiline
        value={details}
        lengthLimit={MAX_REPORT_DETAILS_LENGTH}
        error={fieldErrors.details}
        onChangeText={setDetails}
      />
      <FieldError message={report.isError ? getErrorMessage(report.error) : undefined} />
      <Button label="Send report" isBusy={report.isPending} onPress={submitReport} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  reasonLabel: { flex: 1 },
});
