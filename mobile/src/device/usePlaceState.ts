import { useState, type Dispatch, type SetStateAction } from 'react';

/** State that says where in a screen she is. A phone has no reload to keep it across. */
export function usePlaceState<Place>(
  _name: string,
  first: Place | (() => Place),
): [Place, Dispatch<SetStateAction<Place>>] {
  return useState(first);
}
