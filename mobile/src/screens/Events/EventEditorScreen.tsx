import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { EventEditor } from './EventEditor';
import { WithEvent } from './WithEvent';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const id = route.params?.id;
  if (!id) return <EventEditor />;
  return <WithEvent id={id}>{(event) => <EventEditor key={id} existing={event} />}</WithEvent>;
}
