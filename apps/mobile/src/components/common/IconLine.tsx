/** A sentence beside its icon. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name={icon} />
      <AppText style={layout.fill}>{text}</AppText>
    </View>
  );
}
