import { useState, type ReactNode } from 'react';
import { formatDate } from '../../core/format';
import { useDevice, type DatePickerProps } from '../../state/deviceContext';
import { useLocale, useT } from '../../state/preferences';
import { Button } from '../Button';
import { CalendarBlankIcon, ClockIcon } from '../icons';
import { Sheet } from '../Sheet';
import { useField, type FieldProps } from './Field';
import { PickerField } from './PickerField';

interface Props extends FieldProps, Pick<DatePickerProps, 'min' | 'max'> {
  /** `hour` is a time whose minutes are always 00. */
  mode: DatePickerProps['mode'] | 'hour';
}

/** A date (YYYY-MM-DD) or a time (HH:mm), picked with the device's own picker. */
export function DateField({ mode, min, max, ...field }: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const { Picker, isDialog } = useDevice().datePicker;
  const { value, set } = useField<string>(field.name);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const isDate = mode === 'date';

  const picker = (
    <Picker
      {...{ locale, value, min, max }}
      mode={isDate ? 'date' : 'time'}
      label={field.label}
      onDismiss={close}
      onChange={(picked) => {
        if (isDialog) close();
        set(mode === 'hour' ? `${picked.slice(0, 2)}:00` : picked);
      }}
    />
  );

  return (
    <>
      <PickerField
        {...field}
        icon={isDate ? CalendarBlankIcon : ClockIcon}
        shown={isDate ? formatDate(value) : value}
        onPress={() => setOpen(true)}
      />
      {isDialog ? (
        open && picker
      ) : (
        <Sheet open={open} title={field.label} onClose={close}>
          {picker}
          <Button kind="filled" label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
