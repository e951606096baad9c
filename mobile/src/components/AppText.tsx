import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, typography, type ColorName } from '../config/theme.ts';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
