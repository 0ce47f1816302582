import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FactTable } from '../../components/common/FactTable';
import { ProblemText } from '../../components/common/ProblemText';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { copyText } from '../../device/clipboard';
import { announce } from '../../hooks/announcements';
import { useAction } from '../../hooks/useAction';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const HOW_TO_ADD = [
  { label: 'Apple', value: 'Tap Open in my calendar.' },
  { label: 'Google', value: 'On its website: Other calendars, +, From URL.' },
  { label: 'Outlook', value: 'On its website: Add calendar, Subscribe from web.' },
];

export function NewFeedLink({ url }: { url: string }): ReactElement {
  const { colours } = useTheme();
  const { run, problem } = useAction();
  const copy = (): Promise<void> => copyText(url).then(() => announce({ message: 'Link copied' }));
  const subscribe = (): Promise<unknown> =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => {
      throw new Error('No app here opens calendar links. Copy the link instead.');
    });

  return (
    <>
      <Card style={styles.card}>
        <Text variant="heading">Your private link</Text>
        <View style={[styles.link, { backgroundColor: colours.raised }]}>
          <Text variant="caption" selectable>
            {url}
          </Text>
        </View>
        <Text variant="caption" tone="secondary">
          It is shown only now. Anyone who has it can see where and when you teach.
        </Text>
        <Button label="Copy link" onPress={() => void run(copy)} />
        <Button label="Open in my calendar" kind="outlined" onPress={() => void run(subscribe)} />
        <ProblemText problem={problem} />
      </Card>
      <SectionLabel title="Where to add it" />
      <FactTable facts={HOW_TO_ADD} />
      <SectionLabel title="This link" />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  link: { padding: space.md, borderRadius: radius.field },
});
