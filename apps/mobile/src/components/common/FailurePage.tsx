/** Fills the screen when the app cannot go on, and says why. */

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FailurePageProps {
  title: string;
  hint: string;
  onRetry?: () => void;
}

export function FailurePage({ title, hint, onRetry }: FailurePageProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      <EmptyState icon="weather-night-partly-cloudy" title={title} hint={hint}>
        {onRetry && <Button title="Try again" onPress={onRetry} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
});
