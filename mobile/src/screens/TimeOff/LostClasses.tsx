import { indexById } from '@classbook/core/collections';
import { describeWorth } from '@classbook/core/sessions/seriesWords';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { countClasses, countOf } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { Bounded } from '../../components/common/Bounded';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { ClassLine } from '../Classes/ClassLine';
import { whenOf } from '../Classes/classWords';

const FIRST_SHOWN = 8;

interface Props {
  lost: readonly Session[];
  booked: readonly Session[];
  studios: readonly Studio[];
}

export function LostClasses({ lost, booked, studios }: Props): ReactElement {
  const { currency } = useAccount();

  const byId = indexById(studios);
  return (
    <>
      <SectionLabel
        title="What it costs"
        detail={`${countClasses(lost.length)} · ${describeWorth(lost, currency)}`}
      />
      {booked[0] && (
        <Notice
          message={`${countOf(booked.length, 'session')} booked by clients will stay, starting ${whenOf(booked[0].start)}. Cancel each booking, so that its client is told.`}
        />
      )}
      <Card>
        {lost.length === 0 && <Text tone="secondary">No classes to cancel on these days.</Text>}
        <Bounded items={lost} first={FIRST_SHOWN}>
          {(shown) =>
            shown.map((session) => (
              <ClassLine
                key={session.id}
                session={session}
                studio={byId.get(session.studioId ?? '')}
                when={whenOf(session.start)}
                currency={currency}
              />
            ))
          }
        </Bounded>
      </Card>
    </>
  );
}
