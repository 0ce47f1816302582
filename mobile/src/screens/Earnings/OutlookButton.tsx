import type { ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { useNavigate } from '../../navigation/routes';

function OutlookButton(): ReactElement {
  const { navigate } = useNavigate();
  return <IconButton icon="rise" label="Outlook" onPress={() => navigate('Outlook')} />;
}

/** One element, so that a header which holds it is not drawn again with its screen. */
export const TO_OUTLOOK = <OutlookButton />;
