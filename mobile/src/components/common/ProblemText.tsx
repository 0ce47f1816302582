import type { ReactElement } from 'react';
import { Text } from './Text';

export function ProblemText({
  problem,
}: {
  problem: string | null | undefined;
}): ReactElement | null {
  if (!problem) return null;
  return (
    <Text variant="body" tone="destructive" role="alert">
      {problem}
    </Text>
  );
}
