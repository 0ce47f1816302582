import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from '../../device/keyboard';

const FOOTER_CLEARANCE = 128;

/** A list's `renderScrollComponent`, for rows with inputs that must stay above the keyboard. */
export function FormScroller(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    />
  );
}
