import { toggled } from '@classbook/core/collections';
import type { Studio } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/common/Chip';
import { SectionLabel } from '../../components/common/SectionLabel';

interface Props {
  studios: readonly Studio[];
  /** Null for everywhere. */
  chosen: string[] | null;
  onChange: (chosen: string[] | null) => void;
}

export function StudioChips({ studios, chosen, onChange }: Props): ReactElement | null {
  const inUse = studios.filter(({ archived }) => !archived);
  if (inUse.length === 0) return null;

  function toggle(id: string): void {
    const next = toggled(chosen ?? [], id);
    onChange(next.length > 0 ? next : null);
  }

  return (
    <>
      <SectionLabel title="Away from" />
      <ChipRow label="Away from">
        <Chip role="checkbox" label="Everywhere" chosen={!chosen} onPress={() => onChange(null)} />
        {inUse.map(({ id, name, colour }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            colour={colour}
            chosen={chosen?.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </ChipRow>
    </>
  );
}
