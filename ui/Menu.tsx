/** Grouped rows, as in Profile, Settings and the sheets that offer a choice. */
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { gap, useColors } from '../theme';
import { Column, Row } from './Flow';
import { CaretRightIcon, type Glyph } from './icons';
import { Mark } from './Mark';
import { Divider, Panel } from './Panel';
import { Tap, tick } from './Tap';
import { Txt } from './Txt';

/** Its children, with a hairline between each two. */
export function Divided({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function Menu({ children }: { children: ReactNode }): ReactNode {
  return (
    <Panel bare style={styles.menu}>
      <Divided>{children}</Divided>
    </Panel>
  );
}

interface RowProps {
  label: string;
  hint?: string;
  icon?: Glyph;
  danger?: boolean;
}

function Words({ label, hint, icon, danger }: RowProps): ReactNode {
  return (
    <>
      {icon && <Mark icon={icon} size={22} tone={danger ? 'danger' : 'accent'} />}
      <Column grow space="none">
        <Txt tone={danger ? 'danger' : 'heading'}>{label}</Txt>
        {hint && (
          <Txt size="small" tone="muted">
            {hint}
          </Txt>
        )}
      </Column>
    </>
  );
}

/** `end` takes the place of the chevron; null leaves that out. */
export function MenuRow({
  onPress,
  end,
  ...words
}: RowProps & { onPress(): void; end?: ReactNode }): ReactNode {
  return (
    <Tap onPress={() => onPress()} style={styles.row}>
      <Words {...words} />
      {end === undefined ? <Mark icon={CaretRightIcon} size={16} /> : end}
    </Tap>
  );
}

export function SwitchRow({
  on,
  onChange,
  ...words
}: RowProps & { on: boolean; onChange(on: boolean): void }): ReactNode {
  const colors = useColors();
  return (
    <Row style={styles.row}>
      <Words {...words} />
      <Switch
        aria-label={words.label}
        value={on}
        onValueChange={(next) => {
          tick();
          onChange(next);
        }}
        trackColor={{ true: colors.accentFill, false: colors.fieldEdge }}
        thumbColor="white"
        {...{ activeThumbColor: 'white' }}
        hitSlop={gap.md}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: gap.gutter },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    paddingVertical: gap.sm,
  },
});
