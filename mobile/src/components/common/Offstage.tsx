import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OffstageProps } from './offstageProps';

/** Holds a page that is out of sight and out of reach, but laid out, so that showing it is quick. */
export function Offstage({ isHidden, children }: OffstageProps): ReactElement {
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={isHidden ? styles.hidden : styles.shown}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { flex: 1, opacity: 0, pointerEvents: 'none' },
});
