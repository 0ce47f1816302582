import type { LinkDelivery } from '@classbook/core/account/links';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { ProblemText } from '../../components/common/ProblemText';
import { Text } from '../../components/common/Text';
import { useAction } from '../../hooks/useAction';

const WHERE_TO_LOOK: Record<LinkDelivery['via'], string> = {
  mail: 'A link is on its way. Look in your inbox, and in your junk folder.',
  terminal: 'This server sends no mail. The link is in the terminal that started it.',
  off: 'This server sends no mail, so links are off. Ask whoever runs it.',
};

interface Props {
  label: string;
  kind?: 'outlined' | 'text';
  /** Resolves to nothing when it could not ask, and has said why itself. */
  send: () => Promise<LinkDelivery | undefined>;
}

/** A button that asks for a link, then says where to find it. */
export function LinkSender({ label, kind = 'outlined', send }: Props): ReactElement {
  const { run, busy, problem } = useAction();
  const [delivery, setDelivery] = useState<LinkDelivery>();
  const ask = (): void => {
    setDelivery(undefined);
    void run(() => send().then(setDelivery));
  };
  return (
    <>
      <Button kind={kind} label={label} busy={busy} onPress={ask} />
      <ProblemText problem={problem} />
      {delivery && (
        <Text role="status" tone={delivery.via === 'off' ? 'destructive' : 'positive'}>
          {WHERE_TO_LOOK[delivery.via]}
        </Text>
      )}
    </>
  );
}
