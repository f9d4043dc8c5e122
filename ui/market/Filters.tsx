/** The market's order and filters, in a sheet. */
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { typedFilters } from '../../core/market/endpoints';
import { CONDITIONS, ORDERS } from '../../core/market/listing';
import { ltr } from '../../core/text';
import type { InferType } from '../../core/validation';
import { useT } from '../../state/preferences';
import { Button, IconButton } from '../Button';
import { ChoiceField } from '../form/ChoiceField';
import { Pair } from '../form/Pair';
import { Submit } from '../form/Submit';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { SlidersHorizontalIcon } from '../icons';
import { Sheet } from '../Sheet';

export type Filter = InferType<typeof typedFilters>;

export const ANY_BOARD = { minLengthIn: null, maxLengthIn: null, minLitres: null, maxLitres: null };
const NONE = {
  sort: 'newest',
  condition: '',
  minPrice: '',
  maxPrice: '',
  minLengthIn: '',
  maxLengthIn: '',
  minLitres: '',
  maxLitres: '',
};

export const isFiltered = (filter: Filter): boolean =>
  Object.values(filter).some((value) => value !== null && value !== 'newest');

interface Props {
  filter: Filter;
  /** Length and litres are offered. */
  boards: boolean;
  onChange(filter: Filter): void;
}

export function Filters({ filter, boards, onChange }: Props): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  const [applied, setApplied] = useState(NONE);
  const form = useForm({
    schema: typedFilters,
    initial: NONE,
    toInput: (values) => (boards ? values : { ...values, ...ANY_BOARD }),
    save: async (chosen, typed) => apply(chosen, typed),
  });

  function apply(chosen: Filter, typed: typeof NONE): void {
    setApplied(typed);
    onChange(chosen);
    setOpen(false);
  }

  return (
    <FormikProvider value={form}>
      <IconButton
        kind={isFiltered(filter) ? 'filled' : 'quiet'}
        icon={SlidersHorizontalIcon}
        label={t('market.filters')}
        onPress={() => {
          form.resetForm({ values: applied });
          setOpen(true);
        }}
      />
      <Sheet open={open} title={t('market.filters')} onClose={() => setOpen(false)}>
        <ChoiceField
          name="sort"
          label={t('market.order')}
          options={ORDERS.map((value) => ({ value, label: t(`market.orders.${value}`) }))}
        />
        <ChoiceField
          name="condition"
          label={t('market.condition')}
          options={[
            { value: '', label: t('common.all') },
            ...CONDITIONS.map((value) => ({ value, label: t(`market.conditions.${value}`) })),
          ]}
        />
        <Pair>
          <TextField name="minPrice" kind="whole" label={t('market.minPrice')} unit="₪" />
          <TextField name="maxPrice" kind="whole" label={t('market.maxPrice')} unit="₪" />
        </Pair>
        {boards && (
          <>
            <Pair>
              <TextField
                name="minLengthIn"
                kind="boardLength"
                label={t('market.minLength')}
                placeholder={ltr("5'8")}
              />
              <TextField
                name="maxLengthIn"
                kind="boardLength"
                label={t('market.maxLength')}
                placeholder={ltr("6'4")}
              />
            </Pair>
            <Pair>
              <TextField name="minLitres" kind="decimal" label={t('market.minLitres')} />
              <TextField name="maxLitres" kind="decimal" label={t('market.maxLitres')} />
            </Pair>
          </>
        )}
        <Submit form={form} label={t('market.showResults')} />
        <Button kind="plain" label={t('market.clearFilters')} onPress={() => apply({}, NONE)} />
      </Sheet>
    </FormikProvider>
  );
}
