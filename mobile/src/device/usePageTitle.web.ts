import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

const APP_NAME = 'Classbook';

/** Names the browser's tab and history entry while this screen is in front. */
export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = title.includes(APP_NAME) ? title : `${title} · ${APP_NAME}`;
    }, [title]),
  );
}
