import { clashesIn } from '@classbook/core/edits/clashes';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConsequenceDialog } from '../../components/common/ConsequenceDialog';
import { ProblemText } from '../../components/common/ProblemText';
import { Text } from '../../components/common/Text';
import { discardEdit, resendEdit, type QueuedEdit } from '../../data/edits';
import { useAction } from '../../hooks/useAction';
import { space } from '../../theme/metrics';
import { ClashTable } from './ClashTable';
import { comparisonsOf, recordsIn, type Wording } from './wording';

const MAX_SHOWN = 4;

interface Props {
  command: QueuedEdit;
  wording: Wording;
}

/** An edit that the server turned down, with its reason and what she can do about it. */
export function RefusedEdit({ command, wording }: Props): ReactElement {
  const { label, edit, refusal } = command;
  const { run, problem } = useAction();
  const [isAsking, setAsking] = useState(false);
  const comparisons = useMemo(
    () => (refusal?.stored ? comparisonsOf(clashesIn(edit, refusal.stored), wording) : []),
    [edit, refusal, wording],
  );
  const subject = recordsIn(edit, wording);
  const isClash = comparisons.length > 0;
  const choose = (choice: () => Promise<void>) => () => void run(choice);

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="heading">{label}</Text>
        {!isClash && subject !== '' && (
          <Text variant="caption" tone="secondary">
            {subject}
          </Text>
        )}
        <Text tone="owed">{refusal?.message}</Text>
      </View>
      {comparisons.slice(0, MAX_SHOWN).map((comparison, index) => (
        <ClashTable key={index} {...comparison} />
      ))}
      {comparisons.length > MAX_SHOWN && (
        <Text tone="secondary">Your choice also covers {comparisons.length - MAX_SHOWN} more.</Text>
      )}
      <ProblemText problem={problem} />
      <View style={styles.choices}>
        {isClash ? (
          <>
            <Button
              grow
              kind="outlined"
              label="Keep mine"
              onPress={choose(() => resendEdit(command, 'mine'))}
            />
            <Button
              grow
              kind="outlined"
              label="Keep theirs"
              onPress={choose(() => resendEdit(command, 'theirs'))}
            />
          </>
        ) : (
          <>
            <Button grow kind="danger" label="Discard" onPress={() => setAsking(true)} />
            {subject !== '' && (
              <Button
                grow
                kind="solid"
                label="Try again"
                onPress={choose(() => resendEdit(command))}
              />
            )}
          </>
        )}
      </View>
      {isAsking && (
        <ConsequenceDialog
          title="Discard this change?"
          consequence={`“${label}” is only on this device, so it cannot be brought back.`}
          confirmLabel="Discard change"
          onConfirm={() => discardEdit(command)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
