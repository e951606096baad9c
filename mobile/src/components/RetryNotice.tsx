import type { ReactElement } from 'react';
import { Button } from './Button.tsx';
import { Notice } from './Notice.tsx';

interface RetryNoticeProps {
  title: string;
  message?: string;
  onRetry: () => Promise<unknown>;
}

/** The failed state of one section, on a screen whose other sections remain usable. */
export function RetryNotice({ title, message, onRetry }: RetryNoticeProps): ReactElement {
  return (
    <Notice
      icon="alert-circle"
      color="warning"
      title={title}
      message={message}
      action={<Button label="Retry" variant="secondary" size="small" onPress={() => void onRetry()} />}
    />
  );
}
