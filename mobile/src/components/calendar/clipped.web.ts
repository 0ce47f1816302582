import { StyleSheet, type TextStyle } from 'react-native';

const text = {
  position: 'static',
  textOverflow: 'clip',
  overflowX: 'clip',
  overflowY: 'visible',
} as TextStyle;

/**
 * Stands in for `ellipsizeMode="clip"`, which react-native-web ignores. It also spares the browser a
 * layer for each block, which is most of the cost of painting a month.
 */
export const CLIPPED = StyleSheet.create({ text }).text;
