import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ProblemText } from '../../components/common/ProblemText';
import { useAccount } from '../../data/account';
import { setPhoto } from '../../data/profile';
import { pickPhoto } from '../../device/photo';
import { useAction } from '../../hooks/useAction';
import { space } from '../../theme/metrics';
import { Avatar } from '../Public/Avatar';

/** A photo is saved as soon as it is chosen. */
export function PhotoField(): ReactElement {
  const { displayName, handle, photoUrl } = useAccount();
  const { run, busy, problem } = useAction();

  async function choose(): Promise<void> {
    const bytes = await pickPhoto();
    if (bytes) await setPhoto(bytes);
  }

  return (
    <>
      <View style={styles.row}>
        <Avatar name={displayName || (handle ?? '')} photoUrl={photoUrl} />
        <Button
          grow
          kind="outlined"
          label={photoUrl ? 'Change' : 'Add photo'}
          busy={busy}
          onPress={() => void run(choose)}
        />
        {photoUrl ? (
          <IconButton
            icon="delete"
            label="Remove photo"
            onPress={() => void run(() => setPhoto(null))}
          />
        ) : null}
      </View>
      <ProblemText problem={problem} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
