import { createContext, use, type ReactElement, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-syntax -- The one place for it.
import { Modal, Platform, StyleSheet, View } from 'react-native';

const SharesModal = createContext(false);

interface Props {
  label: string;
  /** For Android's back button and a keyboard's Escape. */
  onClose: () => void;
  /** A layer on top of this one, which may close together with it. */
  over?: ReactNode;
  children: ReactNode;
}

/**
 * Covers the whole screen. iOS drops a request to show or hide a modal while another is coming or
 * going, and a dropped one leaves the app deaf to touch. So none is animated, and two layers that
 * close together are one modal there.
 */
export function Layer({ label, onClose, over, children }: Props): ReactElement {
  const content = (
    <>
      <SharesModal value={false}>{children}</SharesModal>
      <SharesModal value={Platform.OS === 'ios'}>{over}</SharesModal>
    </>
  );
  return use(SharesModal) ? (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {content}
    </View>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
