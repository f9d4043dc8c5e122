import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ApiError } from '../../core/api/client';
import { formatTime } from '../../core/format';
import { createRide, getRide, rideFields, updateRide } from '../../core/rides/endpoints';
import {
  MAX_DAYS_AHEAD,
  MAX_SEATS,
  RIDE_TYPES,
  departureFault,
  type Ride,
} from '../../core/rides/ride';
import { screens } from '../../core/screens';
import { fromIsraelClock, israelDate, plusDays, toMs } from '../../core/time';
import { msg, timestamp } from '../../core/validation';
import { useRead } from '../../state/api/read';
import { SHOWS_RIDES } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { useOwnNumber } from '../accounts/useOwnNumber';
import { BeachField } from '../forecast/BeachPicker';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { Editing } from '../form/Editing';
import { FormScreen } from '../form/FormScreen';
import { Pair } from '../form/Pair';
import { Submit } from '../form/Submit';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { SwitchRow } from '../Menu';
import { Panel } from '../Panel';
import { PlaceField } from '../places/PlaceField';
import { goBack } from '../Screen';

type Start = Partial<Ride> & Pick<Ride, 'type' | 'departAt'>;

const SEATS = Array.from({ length: MAX_SEATS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

/** A ride's other details can still be changed once its time has come. */
const schemaFor = (ride: Start): typeof rideFields =>
  rideFields.shape({
    departAt: timestamp()
      .required()
      .test('departure', (departAt, { createError }) => {
        const fault =
          ride.id && departAt === ride.departAt ? undefined : departureFault(departAt, Date.now());
        return !fault || createError({ message: msg(fault) });
      }),
  });

function RideEditor({ ride }: { ride: Start }): ReactNode {
  const t = useT();
  const today = israelDate(useNow());
  const askForNumber = useOwnNumber();
  const create = useWrite(createRide, SHOWS_RIDES);
  const update = useWrite(updateRide, SHOWS_RIDES);

  const form = useForm({
    schema: schemaFor(ride),
    initial: {
      type: ride.type,
      originLabel: ride.originLabel ?? '',
      originLat: ride.originLat,
      originLng: ride.originLng,
      beachId: ride.beachId ?? '',
      date: israelDate(ride.departAt),
      departAt: formatTime(ride.departAt),
      seats: ride.seats ?? (ride.type === 'offer' ? 2 : 1),
      boardSpace: ride.boardSpace ?? true,
      note: ride.note ?? '',
    },
    toInput: (values) => ({
      ...values,
      departAt: fromIsraelClock(
        values.date,
        ...values.departAt.split(':').map(Number),
      ).toISOString(),
    }),
    async save(input) {
      if (ride.id) return update({ params: { id: ride.id }, input });
      if (!(await askForNumber())) throw new ApiError('dropped', t('problems.whatsapp_needed'));
      return create({ input });
    },
    onSaved: ({ id }) => (ride.id ? goBack() : router.replace(screens.ride(id))),
  });
  const { type, boardSpace } = form.values;

  return (
    <FormScreen
      form={form}
      title={t(ride.id ? 'rides.edit' : 'rides.post')}
      footer={<Submit form={form} label={t(ride.id ? 'common.save' : 'market.publish')} />}
    >
      <Panel>
        <ChoiceField
          name="type"
          label={t('rides.kind')}
          options={RIDE_TYPES.map((value) => ({ value, label: t(`rides.postKind.${value}`) }))}
        />
        <PlaceField
          name="originLabel"
          label={t('rides.origin')}
          hint={t('rides.originHint')}
          onPick={({ label, lat, lng }) =>
            form.setValues({ ...form.values, originLabel: label, originLat: lat, originLng: lng })
          }
        />
        <BeachField />
        <Pair>
          <DateField
            name="date"
            mode="date"
            label={t('rides.date')}
            min={today}
            max={plusDays(today, MAX_DAYS_AHEAD)}
          />
          <DateField
            name="departAt"
            mode="time"
            label={t('rides.departure')}
            hint={t('rides.israelTime')}
          />
        </Pair>
      </Panel>
      <Panel>
        <ChoiceField name="seats" label={t(`rides.seats.${type}`)} options={SEATS} />
        <SwitchRow
          label={t(`rides.board.${type}`)}
          on={boardSpace}
          onChange={(on) => form.setFieldValue('boardSpace', on)}
        />
        <TextField
          name="note"
          kind="paragraph"
          optional
          label={t('rides.note')}
          placeholder={t('rides.noteExample')}
        />
      </Panel>
    </FormScreen>
  );
}

/** The values come from a link, so any of them may be missing or wrong. */
export function NewRideScreen({
  type,
  beachId,
  departAt = '',
}: Partial<Record<'type' | 'beachId' | 'departAt', string>>): ReactNode {
  const tomorrowAtSix = fromIsraelClock(plusDays(israelDate(useNow()), 1), 6).toISOString();
  return (
    <RideEditor
      ride={{
        type: type === 'request' ? type : 'offer',
        beachId,
        departAt: toMs(departAt) ? departAt : tomorrowAtSix,
      }}
    />
  );
}

export function EditRideScreen({ id }: { id: string }): ReactNode {
  return (
    <Editing
      title={useT()('rides.edit')}
      reading={useRead(getRide, { params: { id } }, { fresh: true })}
    >
      {(ride) => <RideEditor ride={ride} />}
    </Editing>
  );
}
