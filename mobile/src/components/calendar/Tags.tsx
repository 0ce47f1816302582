import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../theme/fonts';
import type { BlockLook } from './blockLook';

const GAP = '\u00a0';

/** A class's marks and its badge, set at the start of a line of text. */
export function Tags({ look }: { look: BlockLook }): ReactElement {
  return (
    <>
      {look.marks && look.marks + GAP}
      {look.badge ? (
        <Text testID="badge" style={[styles.badge, look.inverse]}>
          {GAP + look.badge + GAP}
        </Text>
      ) : null}
      {look.badge && GAP}
    </>
  );
}

const styles = StyleSheet.create({ badge: { fontFamily: fonts.heading, borderRadius: 3 } });
