/** The scrolling body of a screen, and its title. */

import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Title } from './Heading';
import { layout } from './layout';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  emblem?: ReactNode;
  /** A control beside the title, such as Close. */
  action?: ReactNode;
}

export function PageTitle({ title, subtitle, emblem, action }: PageTitleProps): ReactElement {
  return (
    <View style={[layout.row, styles.title]}>
      {emblem}
      <View style={layout.fill}>
        <Title>{title}</Title>
        {subtitle !== undefined && <AppText tone="muted">{subtitle}</AppText>}
      </View>
      {action}
    </View>
  );
}

export function Page(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
});
