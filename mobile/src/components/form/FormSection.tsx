import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { Card } from '../common/Card';
import { SectionLabel } from '../common/SectionLabel';

interface Props {
  title: string;
  children: ReactNode;
}

export function FormSection({ title, children }: Props): ReactElement {
  return (
    <>
      <SectionLabel title={title} />
      <Card style={styles.fields}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
});
