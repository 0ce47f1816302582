import type { Session } from '@classbook/core/sessions/session';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/common/IconButton';
import { Layer } from '../../../components/common/Layer';
import { ProblemText } from '../../../components/common/ProblemText';
import { Text } from '../../../components/common/Text';
import { ColourDot } from '../../../components/form/ColourDot';
import { useStudios } from '../../../data/studios';
import { useNow } from '../../../device/clock';
import { PRIVATE_COLOUR } from '../../../theme/contrast';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { whenOf, whereOf } from '../classWords';
import { ActionRow } from './ActionRow';
import { actionsOn } from './classActions';
import { useClassActions } from './useClassActions';

const RISE = { duration: 180 };

interface Props {
  session: Session;
  onClose: () => void;
}

export function ActionSheet({ session, onClose }: Props): ReactElement {
  const { colours } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const studio = useStudios().data?.find(({ id }) => id === session.studioId);
  const { take, dialog, problem } = useClassActions(session, onClose);
  const { status, cancel, fee, payment, edit, duplicate, remove } = actionsOn(session, useNow());
  const actions = [status, cancel, fee, payment, edit, duplicate, remove];

  return (
    <Layer label="Quick actions" onClose={onClose} over={dialog}>
      <GestureHandlerRootView style={[styles.stage, { backgroundColor: colours.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={top}
            animationConfigs={RISE}
            onClose={onClose}
            backgroundComponent={null}
            handleComponent={null}
            style={[styles.sheet, { backgroundColor: colours.card }]}
          >
            <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + space.md }}>
              <View style={[styles.handle, { backgroundColor: colours.outline }]} />
              <View style={[styles.heading, { borderColor: colours.outline }]}>
                <ColourDot colour={studio?.colour ?? PRIVATE_COLOUR} />
                <View style={styles.words}>
                  <Text role="heading" variant="heading" numberOfLines={2}>
                    {session.title}
                  </Text>
                  <Text variant="caption" tone="secondary" numberOfLines={2}>
                    {whenOf(session.start)} · {whereOf(session, studio)}
                  </Text>
                  <ProblemText problem={problem} />
                </View>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              {actions.map(
                (action) =>
                  action && <ActionRow key={action.label} action={action} onTake={take} />,
              )}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: 560, pointerEvents: 'box-none' },
  sheet: { borderTopLeftRadius: radius.banner, borderTopRightRadius: radius.banner },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: space.sm, borderRadius: 2 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 17,
    marginBottom: space.xs,
    padding: space.sm,
    paddingLeft: 21,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
});
