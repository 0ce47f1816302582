import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** False while a screen has only been drawn ahead of its first visit. */
export function useWasVisited(): boolean {
  const [wasVisited, setVisited] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setVisited(true)), []));
  return wasVisited;
}
