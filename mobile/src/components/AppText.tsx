import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, typography, type ColorName } from '../config/theme.ts';

/** Large text grows less than body text, as in the systems' own type scales. */
const MAX_TITLE_FONT_SCALE = 1.2;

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
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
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
