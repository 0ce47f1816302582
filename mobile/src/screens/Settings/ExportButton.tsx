import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { ProblemText } from '../../components/common/ProblemText';
import { Text } from '../../components/common/Text';
import { exportAccount } from '../../data/account';
import { useAction } from '../../hooks/useAction';

export function ExportButton(): ReactElement {
  const { run, busy, problem } = useAction();
  return (
    <>
      <Text tone="secondary">
        One ZIP file holds all of your records, as JSON and as spreadsheets, and every invoice’s
        PDF.
      </Text>
      <Button
        kind="outlined"
        label="Export my data"
        busy={busy}
        onPress={() => void run(exportAccount)}
      />
      <ProblemText problem={problem} />
    </>
  );
}
