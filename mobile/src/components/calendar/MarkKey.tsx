import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { Text } from '../common/Text';
import { MARKS } from './blockLook';

const MEANINGS = [
  `${MARKS.taught} Taught`,
  `${MARKS.toConfirm} Needs confirming`,
  `${MARKS.pending} Pending sync`,
  `${MARKS.cover} Cover`,
  `${MARKS.private} Private`,
];

/** What the marks on blocks mean. Screen readers are told in words, class by class. */
export function MarkKey(): ReactElement {
  const unbroken = MEANINGS.map((meaning) => meaning.replaceAll(' ', '\u00a0'));
  return (
    <Text aria-hidden tone="faint" style={styles.key}>
      {`${unbroken.join(' · ')} · `}
      <Text tone="faint" style={styles.struck}>
        Cancelled
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  // Ends short of the add button.
  key: { margin: space.lg, marginRight: 80, fontSize: 12, lineHeight: 18 },
  struck: { fontSize: 12, lineHeight: 18, textDecorationLine: 'line-through' },
});
