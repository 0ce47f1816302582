import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/common/Text';
import { KeyboardAwareScrollView } from '../../device/keyboard';
import { usePageTitle } from '../../device/usePageTitle';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface Props {
  picture: ReactNode;
  title: string;
  text: string;
  children: ReactNode;
}

/** A centred page without a header, for the screens before Home. */
export function WelcomePage({ picture, title, text, children }: Props): ReactElement {
  const { colours } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <View style={[styles.page, { paddingTop: top, backgroundColor: colours.page }]}>
      <KeyboardAwareScrollView
        bottomOffset={120}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
      >
        <View style={styles.introduction}>
          {picture}
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <Text tone="secondary" style={styles.text}>
            {text}
          </Text>
        </View>
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.xl },
  introduction: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  title: { marginTop: space.md, fontSize: 26, lineHeight: 34, textAlign: 'center' },
  text: { maxWidth: 320, textAlign: 'center' },
});
