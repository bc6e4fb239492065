import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RING_INSET } from './SelectionRing';

/** A group of radio options that scrolls when it is wider than its parent. */
export function OptionRow({ accessibilityLabel, children }: PropsWithChildren<{ accessibilityLabel: string }>) {
  return (
    <ScrollView
      horizontal
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.options}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 0, marginHorizontal: -RING_INSET }, options: { flexGrow: 1 } });
