import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card';
import { MenuRow } from '../../components/common/MenuRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useAccount } from '../../data/account';
import { useNavigate } from '../../navigation/routes';

/** What a new account should do first. A step leaves the list once it is done. */
export function FirstSteps({ hasStudio }: { hasStudio: boolean }): ReactElement {
  const { navigate } = useNavigate();
  const { bankDetails } = useAccount();
  return (
    <>
      <SectionLabel title="Get started" />
      <Card>
        {!hasStudio && (
          <MenuRow
            icon="studio"
            label="Set up a studio"
            detail="Where you teach, and what it pays"
            onPress={() => navigate('StudioEditor')}
          />
        )}
        <MenuRow
          icon="repeat"
          label="Enter your timetable"
          detail="A weekly class fills your forecast at once"
          onPress={() => navigate('ClassEditor')}
        />
        <MenuRow
          icon="upload"
          label="Or bring in a calendar"
          detail="From Google, Apple or Outlook"
          onPress={() => navigate('ImportCalendar')}
        />
        {bankDetails === '' && (
          <MenuRow
            icon="bank"
            label="Say how to pay you"
            detail="Your bank details go on each invoice"
            onPress={() => navigate('BusinessDetails')}
          />
        )}
      </Card>
    </>
  );
}
