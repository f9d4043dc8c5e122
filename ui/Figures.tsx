/** Numbers with their units, and the row of labelled cells that they stand in. */
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type TextSize, type Tone } from '../theme';
import { Column, Row } from './Flow';
import { Divider } from './Panel';
import { Txt } from './Txt';

interface MeasureProps {
  value: string;
  unit?: string;
  size?: TextSize;
  tone?: Tone;
}

/** One text, so that the number and its unit share a baseline and never part. */
export function Measure({
  value,
  unit,
  size = 'control',
  tone = 'heading',
}: MeasureProps): ReactNode {
  const { fontSize } = sizes[size];
  return (
    <Txt figures size={size} tone={tone} weight={fontSize > 24 ? 'heavy' : 'bold'}>
      {value}
      {unit && (
        <Txt
          size={fontSize > 40 ? 'body' : 'tiny'}
          tone="muted"
          style={styles.unit}
        >{`\u00a0${unit}`}</Txt>
      )}
    </Txt>
  );
}

export interface Fact {
  label: string;
  value: ReactNode;
  note?: string;
}

export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Row space="xs" style={styles.facts}>
      {facts.map(({ label, value, note }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider upright />}
          <Column grow centred space="xs">
            <Txt size="tiny" tone="muted" centred>
              {label}
            </Txt>
            {typeof value === 'string' ? (
              <Txt size="strong" written centred style={styles.value}>
                {value.replaceAll('\u00a0', ' ')}
              </Txt>
            ) : (
              value
            )}
            {note && (
              <Txt size="tiny" centred>
                {note}
              </Txt>
            )}
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A nested line height would replace the number's on a phone, and cut its top off.
  unit: { lineHeight: undefined },
  facts: { alignItems: 'flex-start' },
  value: { maxWidth: '100%' },
});
