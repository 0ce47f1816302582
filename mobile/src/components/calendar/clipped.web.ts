import { StyleSheet, type TextStyle } from 'react-native';

/** Stands in for `ellipsizeMode="clip"`, which react-native-web ignores. */
export const CLIPPED = StyleSheet.create({ text: { textOverflow: 'clip' } as TextStyle }).text;
