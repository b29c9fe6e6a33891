/** A tappable line of a list: an icon, a title, a value and a trailing mark. */

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { joinParts } from '../../text/wording';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';

interface ListRowProps extends Partial<Omit<ComponentProps<typeof Tappable>, 'children'>> {
  title: string;
  onPress: () => void;
  icon?: IconName;
  value?: string;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  icon,
  value = '',
  trailing = <Icon name="chevron-right" size="sm" tone="muted" />,
  ...rest
}: ListRowProps): ReactElement {
  return (
    <Tappable
      role="button"
      label={joinParts([title, value], ': ')}
      {...rest}
      style={[layout.row, styles.row]}
    >
      {icon && <Icon name={icon} />}
      <View style={[styles.words, layout.spread]}>
        <AppText style={layout.shrink}>{title}</AppText>
        {value !== '' && (
          <AppText tone="muted" style={layout.shrink}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1 },
  row: { minHeight: 48, paddingVertical: spacing.sm },
});
