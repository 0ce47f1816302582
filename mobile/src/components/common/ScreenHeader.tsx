import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '../../device/usePageTitle';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
  help?: string;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  onBack,
  actions,
  help,
}: ScreenHeaderProps): ReactElement {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const [showsHelp, setShowsHelp] = useState(false);
  const closeHelp = (): void => setShowsHelp(false);
  usePageTitle(title);
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, backgroundColor: colours.card, borderColor: colours.outline },
      ]}
    >
      <View style={styles.row}>
        {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={[styles.title, !onBack && styles.leading]}
        >
          {title}
        </Text>
        {actions}
        {help !== undefined && (
          <IconButton icon="help" label="Help" onPress={() => setShowsHelp(true)} />
        )}
      </View>
      <Dialog
        visible={showsHelp}
        title={title}
        onClose={closeHelp}
        actions={<Button kind="text" label="Close" onPress={closeHelp} />}
      >
        <Text tone="secondary">{help}</Text>
      </Dialog>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, fontSize: 18, lineHeight: 24, marginLeft: space.xs },
  leading: { marginLeft: space.md },
});
