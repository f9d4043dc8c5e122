import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, gap, themed } from '../theme';
import { Button } from './Button';
import { Column } from './Flow';
import type { Glyph } from './icons';
import { Mark } from './Mark';
import { Txt } from './Txt';

export interface BlankProps {
  icon: Glyph;
  title: string;
  body?: string;
  action?: { label: string; onPress(): void };
}

/** Stands where there is nothing to show, and says what to do next. */
export function Blank({ icon, title, body, action }: BlankProps): ReactNode {
  const styles = useStyles();
  return (
    <Column centred space="md" style={styles.blank}>
      <View style={styles.halo}>
        <Mark icon={icon} size={34} tone="accent" />
      </View>
      <Txt size="strong" centred>
        {title}
      </Txt>
      {body && (
        <Txt tone="muted" centred>
          {body}
        </Txt>
      )}
      {action && <Button {...action} />}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  blank: { paddingHorizontal: gap.lg, paddingVertical: gap.xl },
  halo: { padding: 20, borderRadius: corner.round, backgroundColor: colors.accentWash },
}));
