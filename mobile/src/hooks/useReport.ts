import { useEffect, useRef } from 'react';
import { currentAccountId } from '../data/client/grant';
import { describeProblem, type Problem } from '../data/problems';
import { announce } from './announcements';

/** Shows a failure where it happened, or in the snackbar when she has left there meanwhile. */
export function useReport(showInPlace: (problem: Problem) => void): (error: unknown) => void {
  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => void (hasLeft.current = true);
  }, []);

  return (error) => {
    const problem = describeProblem(error);
    if (!hasLeft.current) showInPlace(problem);
    else if (currentAccountId()) announce({ message: `That did not finish. ${problem.message}` });
  };
}
