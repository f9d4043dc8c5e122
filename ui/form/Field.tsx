/** What every field has: a label above it, and its hint or its error below. */
import { useFormikContext } from 'formik';
import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useT } from '../../state/preferences';
import { corner, gap, themed } from '../../theme';
import { Txt } from '../Txt';

export const RevealContext = createContext<(field: View, submitCount: number) => void>(() => {});

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
}

/** Errors show from the first try to submit, and follow the typing after that. */
export function useField<T>(name: string): {
  value: T;
  error: string | undefined;
  set(value: T): void;
} {
  const { values, errors, submitCount, setFieldValue, setStatus } =
    useFormikContext<Record<string, unknown>>();
  return {
    value: values[name] as T,
    error: submitCount > 0 ? errors[name] : undefined,
    set(value) {
      setStatus(undefined);
      void setFieldValue(name, value);
    },
  };
}

export function Field({
  name,
  label,
  hint,
  optional,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const t = useT();
  const { error } = useField(name);
  const { submitCount, isSubmitting } = useFormikContext();
  const reveal = use(RevealContext);
  const frame = useRef<View>(null);
  const lastTry = useRef(0);

  useEffect(() => {
    if (isSubmitting || lastTry.current === submitCount) return;
    lastTry.current = submitCount;
    if (error && frame.current) reveal(frame.current, submitCount);
  }, [error, isSubmitting, reveal, submitCount]);

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <Txt size="control">{optional ? t('form.optional', { label }) : label}</Txt>
      {children}
      {(error ?? hint) && (
        <Txt size="small" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Txt>
      )}
    </View>
  );
}

/** The outline of a field that is typed in, or tapped to pick. */
export function useBoxStyle(wrong: boolean, focused = false): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, wrong && styles.wrong, focused && styles.focused];
}

const useStyles = themed((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.md,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    borderRadius: corner.field,
  },
  wrong: { borderColor: colors.danger },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
