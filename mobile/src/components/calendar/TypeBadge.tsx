import type { SessionType } from '@classbook/core/sessions/session';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../theme/fonts';
import { MARKS, type BlockLook } from './blockLook';

interface Props {
  type: SessionType;
  look: BlockLook['badge'];
}

/** C for a cover and P for a private session, set within a line of text. */
export function TypeBadge({ type, look }: Props): ReactElement | null {
  if (type === 'studio') return null;
  return (
    <>
      <Text testID={`${type}-badge`} style={[styles.badge, look]}>
        {`\u00a0${MARKS[type]}\u00a0`}
      </Text>
      {'\u00a0'}
    </>
  );
}

const styles = StyleSheet.create({ badge: { fontFamily: fonts.heading, borderRadius: 3 } });
