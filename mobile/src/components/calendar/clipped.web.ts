import { StyleSheet, type TextStyle } from 'react-native';

const text = { position: 'static', overflowX: 'clip', overflowY: 'clip' } as TextStyle;

/** Spares the browser a layer for each block, which is most of the cost of painting a month. */
export const CLIPPED = StyleSheet.create({ text }).text;
