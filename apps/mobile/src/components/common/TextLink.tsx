/** A way to somewhere else: words in the accent, with no box around them. */

import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';

interface TextLinkProps {
  title: string;
  /** What a screen reader says, where the title alone would not do. */
  label?: string;
  accessibilityHint?: string;
  icon?: IconName;
  iconAfter?: IconName;
  /** `bar` shares its line with other controls, and so grows less with large text. */
  place?: 'bar' | 'page';
  disabled?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

const TEXTS = {
  bar: { variant: 'label', maxFontSizeMultiplier: 1.3 },
  page: { variant: 'smallLabel' },
} as const;

export function TextLink(props: TextLinkProps): ReactElement {
  const { title, label = title, icon, iconAfter, place = 'bar', style, ...rest } = props;
  const tone = rest.disabled ? 'muted' : 'accent';
  return (
    <Tappable {...rest} role="button" label={label} style={[layout.tightRow, style]}>
      {icon && <Icon name={icon} size="sm" tone={tone} />}
      <AppText {...TEXTS[place]} tone={tone} style={layout.shrink}>
        {title}
      </AppText>
      {iconAfter && <Icon name={iconAfter} size="sm" tone={tone} />}
    </Tappable>
  );
}
