import type { LightKind } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { Badge } from '../Badge.tsx';
import { LIGHT_APPEARANCES } from './lightAppearance.ts';

/** Names a walk's light over its cover. */
export function LightBadge({ kind }: { kind: LightKind | null }): ReactElement | null {
  return kind && <Badge {...LIGHT_APPEARANCES[kind]} isOverlay />;
}
