import type { Milestone } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../../components/AppText.tsx';
import { colors } from '../../../config/theme.ts';
import { CANISTER_DESIGNS } from './canisterDesigns.ts';
import { BODY_CENTER_X, CANISTER_HEIGHT, CANISTER_WIDTH } from './canisterGeometry.ts';
import { EarnedShape, LockedShape } from './CanisterShapes.tsx';

const LEADER_INSETS = { full: 0, short: 26, none: 76 };

interface CanisterProps {
  milestone: Milestone;
  width: number;
  leader?: keyof typeof LEADER_INSETS;
}

/** Lengths are in view box units. */
interface TextLine {
  text: string;
  centerY: number;
  fontSize: number;
  letterSpacing: number;
  color: string;
}

/** Decorative: the caller names the canister in text. */
export function Canister({ milestone, width, leader = 'full' }: CanisterProps): ReactElement {
  const scale = width / CANISTER_WIDTH;
  return (
    <View aria-hidden style={{ width }}>
      <Svg width={width} height={CANISTER_HEIGHT * scale} viewBox={`0 0 ${CANISTER_WIDTH} ${CANISTER_HEIGHT}`}>
        {milestone.isEarned ? (
          <EarnedShape palette={CANISTER_DESIGNS[milestone.key].palette} leaderInset={LEADER_INSETS[leader]} />
        ) : (
          <LockedShape hasPadlock={milestone.key !== 'secret'} leaderInset={LEADER_INSETS[leader]} />
        )}
      </Svg>
      {getTextLines(milestone, scale).map((line) => (
        <AppText
          key={line.text}
          weight="extrabold"
          isCentered
          allowFontScaling={false}
          style={getLineStyle(line, scale)}
        >
          {line.text}
        </AppText>
      ))}
    </View>
  );
}

function getTextLines({ key, isEarned }: Milestone, scale: number): TextLine[] {
  if (!isEarned) {
    const questionMark = { text: '?', centerY: 136, fontSize: 60, letterSpacing: 0, color: colors.secondaryText };
    return key === 'secret' ? [questionMark] : [];
  }

  const { label, labelFontSize, speed, palette } = CANISTER_DESIGNS[key];
  const labelLine = { text: label, centerY: 82, fontSize: labelFontSize, letterSpacing: -0.2, color: palette.primary };
  const speedLine = {
    text: speed,
    fontSize: speed.length > 2 ? 44 : 52,
    letterSpacing: -1.5,
    color: palette.secondary,
  };
  if (scale < 1) return [labelLine, { ...speedLine, centerY: 171 }];
  return [
    labelLine,
    { ...speedLine, centerY: 163 },
    { text: '36 EXP', centerY: 198, fontSize: 11, letterSpacing: 1.2, color: palette.secondary },
  ];
}

function getLineStyle({ centerY, fontSize, letterSpacing, color }: TextLine, scale: number): TextStyle {
  const lineHeight = fontSize * 1.25 * scale;
  return {
    position: 'absolute',
    top: centerY * scale - lineHeight / 2,
    left: 0,
    width: 2 * BODY_CENTER_X * scale,
    fontSize: fontSize * scale,
    lineHeight,
    letterSpacing: letterSpacing * scale,
    color,
  };
}
