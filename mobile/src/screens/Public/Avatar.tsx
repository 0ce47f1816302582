import { initialsOf } from '@classbook/core/words';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { SERVER_URL } from '../../device/addresses';
import { useTheme } from '../../theme/useTheme';

const SIDE = 72;

/** Her photo, over the initials that show when there is none or it cannot be loaded. */
export function Avatar({
  name,
  photoUrl,
}: {
  name: string;
  photoUrl: string | null;
}): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colours.accent }]}>
      {name ? (
        <Text aria-hidden variant="title" tone="onAccent" maxFontSizeMultiplier={1.2}>
          {initialsOf(name.replace(/^@/, ''))}
        </Text>
      ) : (
        <Icon name="user" size={SIDE / 2} colour={colours.onAccent} />
      )}
      {photoUrl ? (
        <Image
          source={SERVER_URL + photoUrl}
          accessibilityLabel="Profile photo"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIDE,
    height: SIDE,
    borderRadius: SIDE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
