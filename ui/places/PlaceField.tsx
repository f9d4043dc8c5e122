/** A field whose value is the label of one of the bundled places. */
import { useState, type ReactNode } from 'react';
import { roughly } from '../../core/geo';
import { geocode, nearestPlace, type Place } from '../../core/places/endpoints';
import { useRead } from '../../state/api/read';
import { useCall } from '../../state/api/send';
import { useHere } from '../../state/location';
import { useT } from '../../state/preferences';
import { useSettled } from '../../state/settled';
import { Banner } from '../Banner';
import { Blank } from '../Blank';
import { useField, type FieldProps } from '../form/Field';
import { PickerField } from '../form/PickerField';
import { CrosshairIcon, MapPinIcon } from '../icons';
import { Divided, MenuRow } from '../Menu';
import { Pending } from '../Pending';
import { SearchSheet } from '../SearchSheet';

function Matches({ query, onPick }: { query: string; onPick(place: Place): void }): ReactNode {
  const t = useT();
  const call = useCall();
  const { locate } = useHere();
  const [failure, setFailure] = useState<string>();
  // The labels are in the language of the request, so they are not kept.
  const reading = useRead(
    geocode,
    { input: { q: useSettled(query) } },
    { keepLast: true, gcTime: 0 },
  );

  async function pickNearest(): Promise<void> {
    const { point } = await locate();
    if (point)
      await call(nearestPlace, { input: roughly(point) }).then(onPick, ({ message }: Error) =>
        setFailure(message),
      );
    else setFailure(t('places.noLocation'));
  }

  if (!reading.data) return <Pending reading={reading} />;
  if (reading.data.items.length === 0)
    return <Blank icon={MapPinIcon} title={t('places.none')} body={t('places.noneBody')} />;
  return (
    <>
      {failure && <Banner mood="caution" text={failure} />}
      <Divided>
        {!query && (
          <MenuRow
            icon={CrosshairIcon}
            label={t('places.nearMe')}
            end={null}
            onPress={pickNearest}
          />
        )}
        {reading.data.items.map((place) => (
          <MenuRow
            key={place.label + place.lat}
            label={place.label}
            end={null}
            onPress={() => onPick(place)}
          />
        ))}
      </Divided>
    </>
  );
}

export function PlaceField({
  onPick,
  ...field
}: FieldProps & { onPick?(place: Place): void }): ReactNode {
  const t = useT();
  const { value, set } = useField<string>(field.name);
  const [open, setOpen] = useState(false);

  function pick(place: Place): void {
    setOpen(false);
    if (onPick) onPick(place);
    else set(place.label);
  }

  return (
    <>
      <PickerField {...field} icon={MapPinIcon} shown={value} onPress={() => setOpen(true)} />
      <SearchSheet
        open={open}
        title={field.label}
        onClose={() => setOpen(false)}
        searchLabel={t('places.search')}
      >
        {(query) => <Matches query={query} onPick={pick} />}
      </SearchSheet>
    </>
  );
}
