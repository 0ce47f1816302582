import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function ColourDot({ colour }: { colour: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: colour }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: 6 },
});
