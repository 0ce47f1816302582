import type { ReactElement } from 'react';
import { Notice } from '../../components/common/Notice';
import { useProfileSetup } from '../../data/profile';

/** For something priced by card: says why it cannot be booked, if this server takes none. */
export function CardsOffNotice({
  onPayDirectly,
}: {
  onPayDirectly: () => void;
}): ReactElement | null {
  if (useProfileSetup().data?.takesCards !== false) return null;
  return (
    <Notice
      message="This server takes no cards, so nobody can book this until clients pay you directly."
      action={{ label: 'Switch', onPress: onPayDirectly }}
    />
  );
}
