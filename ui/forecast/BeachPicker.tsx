/** Choosing a beach: in a sheet, and as a field of a form. */
import { useState, type ReactNode } from 'react';
import { beachCity, searchBeaches, shortBeachName } from '../../core/forecast/beach';
import { sortBeaches } from '../../core/forecast/listOrder';
import { useFavouriteIds } from '../../state/favourites';
import { useBeachName, useForecast } from '../../state/forecast';
import { useHere } from '../../state/location';
import { useLocale, useT } from '../../state/preferences';
import { Blank } from '../Blank';
import { useField } from '../form/Field';
import { PickerField } from '../form/PickerField';
import { MagnifyingGlassIcon, StarIcon, WavesIcon } from '../icons';
import { Mark } from '../Mark';
import { Divided, MenuRow } from '../Menu';
import { Pending } from '../Pending';
import { SearchSheet } from '../SearchSheet';

interface Props {
  open: boolean;
  onClose(): void;
  onPick(beachId: string): void;
}

function Matches({ query, onPick }: { query: string; onPick: Props['onPick'] }): ReactNode {
  const t = useT();
  const locale = useLocale();
  const { point } = useHere();
  const forecast = useForecast();
  const favourites = useFavouriteIds();
  if (!forecast.data) return <Pending reading={forecast} />;

  const beaches = sortBeaches(searchBeaches(forecast.data.beaches, query), locale, point).sort(
    (a, b) => Number(favourites.has(b.id)) - Number(favourites.has(a.id)),
  );
  if (beaches.length === 0)
    return (
      <Blank
        icon={MagnifyingGlassIcon}
        title={t('forecast.noBeach')}
        body={t('forecast.noBeachBody')}
      />
    );
  return (
    <Divided>
      {beaches.map((beach) => (
        <MenuRow
          key={beach.id}
          label={shortBeachName(beach, locale)}
          hint={beachCity(beach, locale)}
          end={favourites.has(beach.id) ? <Mark icon={StarIcon} tone="accent" filled /> : null}
          onPress={() => onPick(beach.id)}
        />
      ))}
    </Divided>
  );
}

export function BeachPicker({ open, onClose, onPick }: Props): ReactNode {
  const t = useT();
  return (
    <SearchSheet
      open={open}
      title={t('forecast.chooseBeach')}
      onClose={onClose}
      searchLabel={t('forecast.search')}
    >
      {(query) => (
        <Matches
          query={query}
          onPick={(id) => {
            onPick(id);
            onClose();
          }}
        />
      )}
    </SearchSheet>
  );
}

/** The form's `beachId`. */
export function BeachField(): ReactNode {
  const t = useT();
  const { value, set } = useField<string>('beachId');
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        name="beachId"
        label={t('forecast.beach')}
        icon={WavesIcon}
        shown={useBeachName(value)}
        onPress={() => setOpen(true)}
      />
      <BeachPicker open={open} onClose={() => setOpen(false)} onPick={set} />
    </>
  );
}
