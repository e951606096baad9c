import { useId, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../config/theme.ts';
import type { CanisterDesign } from './canisterDesigns.ts';
import { BODY_CENTER_X, CANISTER_PATHS } from './canisterGeometry.ts';
import { HorizontalGradient } from './gradients.tsx';

interface EarnedShapeProps {
  palette: CanisterDesign['palette'];
  /** How far the leader is wound into the body, in view box units. */
  leaderInset: number;
}

export function EarnedShape({ palette, leaderInset }: EarnedShapeProps): ReactElement {
  const id = useId();
  return (
    <G>
      <Defs>
        <HorizontalGradient id={`${id}cylinder`} name="cylinder" />
        <HorizontalGradient id={`${id}metal`} name="metal" />
        <HorizontalGradient id={`${id}capFace`} name="capFace" />
        <HorizontalGradient id={`${id}film`} name="film" />
      </Defs>

      <Path
        d={CANISTER_PATHS.leader}
        transform={`translate(${-leaderInset} 0)`}
        fill={`url(#${id}film)`}
        fillRule="evenodd"
        stroke="#E9B07A"
        strokeOpacity={0.3}
        strokeWidth={0.7}
      />
      <Rect x={118} y={56} width={13} height={155} rx={3} fill="#0A0A0C" />
      <Rect x={118} y={54} width={9} height={158} rx={2} fill={palette.primary} />
      <Rect x={118} y={54} width={9} height={158} rx={2} fill="black" fillOpacity={0.55} />

      <Path d={CANISTER_PATHS.bottomCap} fill={palette.cap} />
      <Path d={CANISTER_PATHS.bottomCap} fill={`url(#${id}metal)`} />
      <Ellipse cx={BODY_CENTER_X} cy={212} rx={60} ry={10.5} fill={`url(#${id}capFace)`} />

      <Path d={CANISTER_PATHS.body} fill={palette.primary} />
      <Path d={CANISTER_PATHS.wedge} fill={palette.accent} />
      <Path d={CANISTER_PATHS.band} fill={palette.secondary} />
      <Path d={CANISTER_PATHS.body} fill={`url(#${id}cylinder)`} />
      <Path d={CANISTER_PATHS.capShadow} fill="black" fillOpacity={0.28} />

      <Path d={CANISTER_PATHS.topCap} fill={palette.cap} />
      <Path d={CANISTER_PATHS.topCap} fill={`url(#${id}metal)`} />
      <Ellipse cx={BODY_CENTER_X} cy={37} rx={60} ry={10} fill={palette.cap} />
      <Ellipse cx={BODY_CENTER_X} cy={37} rx={60} ry={10} fill={`url(#${id}capFace)`} />
      <Ellipse cx={BODY_CENTER_X} cy={37} rx={54} ry={7.8} fill="black" fillOpacity={0.36} />

      <Path d={CANISTER_PATHS.spool} fill="#25272E" />
      <Path d={CANISTER_PATHS.spool} fill={`url(#${id}metal)`} opacity={0.65} />
      <Ellipse cx={BODY_CENTER_X} cy={11} rx={23} ry={4.5} fill="#555A66" />
      <Ellipse cx={BODY_CENTER_X} cy={11} rx={17.5} ry={3} fill="#08090B" />
    </G>
  );
}

export function LockedShape({ leaderInset, hasPadlock }: { leaderInset: number; hasPadlock: boolean }): ReactElement {
  const id = useId();
  return (
    <G>
      <Defs>
        <HorizontalGradient id={`${id}body`} name="lockedBody" />
        <HorizontalGradient id={`${id}cap`} name="lockedCap" />
      </Defs>

      <Path d={CANISTER_PATHS.leader} transform={`translate(${-leaderInset} 0)`} fill="#262933" fillRule="evenodd" />
      <Rect x={118} y={55} width={11} height={156} rx={3} fill="#2A2D38" />
      <Path d={CANISTER_PATHS.bottomCap} fill={`url(#${id}cap)`} />
      <Path d={CANISTER_PATHS.body} fill={`url(#${id}body)`} />
      <Path d={CANISTER_PATHS.topCap} fill={`url(#${id}cap)`} />
      <Ellipse cx={BODY_CENTER_X} cy={37} rx={60} ry={10} fill="#3C404E" />
      <Ellipse cx={BODY_CENTER_X} cy={37} rx={54} ry={7.8} fill="#2A2D38" />
      <Path d={CANISTER_PATHS.spool} fill={`url(#${id}cap)`} />
      <Ellipse cx={BODY_CENTER_X} cy={11} rx={23} ry={4.5} fill="#454A5A" />
      <Ellipse cx={BODY_CENTER_X} cy={11} rx={17.5} ry={3} fill="#1E2028" />

      {hasPadlock && (
        <G>
          <Path d="M56 132v-9a10 10 0 0 1 20 0v9" fill="none" stroke={colors.secondaryText} strokeWidth={5} />
          <Rect x={48} y={130} width={36} height={29} rx={7} fill={colors.secondaryText} />
          <Circle cx={BODY_CENTER_X} cy={144} r={4} fill="#282B36" />
        </G>
      )}
    </G>
  );
}
