import type { ReactElement } from 'react';
import { AppText } from '../AppText.tsx';
import { LinkedText } from './LinkedText.tsx';

/** Renders nothing for an empty `text`. */
export function Bio({ text }: { text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <AppText color="bodyText">
      <LinkedText text={text} />
    </AppText>
  );
}
