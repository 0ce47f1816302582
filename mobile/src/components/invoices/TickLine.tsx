import type { ReactElement } from 'react';
import { TickRow } from '../form/TickRow';
import { AmountLine, spokenLine, type AmountLineProps } from './AmountLine';

interface Props extends AmountLineProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function TickLine({ checked, onChange, ...line }: Props): ReactElement {
  return (
    <TickRow label={spokenLine(line)} checked={checked} onChange={onChange}>
      <AmountLine {...line} />
    </TickRow>
  );
}
