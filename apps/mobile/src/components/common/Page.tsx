/** The scrolling body of a screen, under its title. */

import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { layout } from './layout';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  /** A control beside the title, such as Close. */
  action?: ReactNode;
}

interface PageProps extends PageTitleProps {
  ref?: Ref<ScrollView>;
  /** A page with no control in it takes the focus itself, so that a keyboard can scroll it. */
  hasOnlyText?: boolean;
  children: ReactNode;
}

export function PageTitle({ title, subtitle, action }: PageTitleProps): ReactElement {
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText variant="title" role="heading" aria-level={1}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText tone="muted">{subtitle}</AppText>}
      </View>
      {action}
    </View>
  );
}

export function Page({ ref, hasOnlyText, children, ...title }: PageProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={hasOnlyText ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyles.content}
    >
      <PageTitle {...title} />
      {children}
    </ScrollView>
  );
}

export const pageStyles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xl, gap: spacing.md },
});
