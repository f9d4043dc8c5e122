import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../Flow';

/** Two fields side by side. */
export function Pair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  return (
    <Row space="md" style={styles.pair}>
      <Column grow space="none">
        {first}
      </Column>
      <Column grow space="none">
        {second}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
