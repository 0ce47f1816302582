import { memo, type ReactElement } from 'react';
import { Card } from '../../components/common/Card';
import { MenuRow } from '../../components/common/MenuRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useNavigate } from '../../navigation/routes';

const VIEWS = [
  { to: 'Outlook', icon: 'rise', label: 'Next 12 months', detail: 'What you can expect to earn' },
  { to: 'ComingIn', icon: 'bank', label: 'Money coming in', detail: 'When it should reach you' },
  { to: 'WhatIf', icon: 'whatIf', label: 'What if', detail: 'Try a change before you make it' },
  { to: 'Insights', icon: 'studio', label: 'Studio insights', detail: 'Hours and pay, compared' },
  { to: 'TaxYear', icon: 'table', label: 'Tax year', detail: 'Money received, with a CSV' },
] as const;

export const DeeperViews = memo(function DeeperViews(): ReactElement {
  const { navigate } = useNavigate();
  return (
    <>
      <SectionLabel title="Plan and review" />
      <Card>
        {VIEWS.map(({ to, ...row }) => (
          <MenuRow key={to} {...row} onPress={() => navigate(to)} />
        ))}
      </Card>
    </>
  );
});
