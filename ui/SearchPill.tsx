import type { ReactNode } from 'react';
import { MAX_QUERY_LENGTH } from '../core/text';
import { useT } from '../state/preferences';
import { corner, gap, themed } from '../theme';
import { IconButton } from './Button';
import { Row } from './Flow';
import { MagnifyingGlassIcon, XIcon } from './icons';
import { Input } from './Input';
import { Mark } from './Mark';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  grow?: boolean;
}

export function SearchPill({ label, value, onChange, grow }: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  return (
    <Row grow={grow} style={styles.pill}>
      <Mark icon={MagnifyingGlassIcon} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {value !== '' && (
        <IconButton
          kind="plain"
          icon={XIcon}
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    minHeight: 48,
    paddingStart: gap.gutter,
    paddingEnd: gap.xs,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
