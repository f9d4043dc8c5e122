/** The white cards that float on the page, and what divides and heads them. */
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, gap, lift, themed } from '../theme';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props extends ViewProps {
  /** Without padding, for content that runs to the edges. */
  bare?: boolean;
  onPress?(): void;
}

export function Panel({ bare, onPress, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const look = [styles.sides, styles.top, styles.bottom, bare ? styles.bare : styles.padded, style];
  return onPress ? (
    <Tap {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

/** One row's share of a panel, for lists whose rows mount one by one. */
export function PanelSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.slice, first && styles.top, last && styles.bottom]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

export function Divider({ upright }: { upright?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={upright ? styles.upright : styles.level} />;
}

export function SectionTitle({
  children,
  inList,
}: {
  children: string;
  inList?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <Txt role="heading" size="control" tone="muted" style={[styles.title, inList && styles.inList]}>
      {children}
    </Txt>
  );
}

const useStyles = themed((colors) => ({
  sides: {
    backgroundColor: colors.panel,
    borderColor: colors.panelEdge,
    borderStartWidth: 1,
    borderEndWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopStartRadius: corner.panel, borderTopEndRadius: corner.panel },
  bottom: {
    borderBottomWidth: 1,
    borderBottomStartRadius: corner.panel,
    borderBottomEndRadius: corner.panel,
    boxShadow: lift.panel,
  },
  padded: { padding: gap.gutter, gap: gap.md },
  bare: { overflow: 'hidden' },
  slice: { paddingHorizontal: gap.gutter },
  level: { height: 1, backgroundColor: colors.line },
  upright: { width: 1, alignSelf: 'stretch', backgroundColor: colors.line },
  inList: { paddingTop: gap.md, paddingBottom: gap.sm },
  title: { paddingHorizontal: gap.sm, paddingTop: gap.sm },
}));
