import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Conditions } from '../../core/alerts/alert';
import {
  alertFields,
  createAlert,
  getAlert,
  listAlerts,
  updateAlert,
} from '../../core/alerts/endpoints';
import { kphOf, windSpeedIn } from '../../core/forecast/wind';
import { formatClock, weekdayName } from '../../core/format';
import { screens } from '../../core/screens';
import { parse } from '../../core/validation';
import { useRead } from '../../state/api/read';
import { useWrite } from '../../state/api/write';
import { usePreferences, useT } from '../../state/preferences';
import { usePushPermission } from '../../state/push';
import { Row } from '../Flow';
import { BeachField } from '../forecast/BeachPicker';
import { DateField } from '../form/DateField';
import { Field, useField } from '../form/Field';
import { Editing } from '../form/Editing';
import { FormScreen } from '../form/FormScreen';
import { Pair } from '../form/Pair';
import { Submit } from '../form/Submit';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { Panel } from '../Panel';
import { Pill } from '../Pills';
import { MatchPreview } from './MatchPreview';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const A_GOOD_DAY: Conditions = {
  minWaveM: 0.8,
  minPeriodS: 6,
  maxWindKph: 20,
  days: WEEK,
  fromHour: 6,
  toHour: 18,
};

function DaysField(): ReactNode {
  const t = useT();
  const { value: days, set } = useField<number[]>('days');
  return (
    <Field name="days" label={t('alerts.days')}>
      <Row wrap style={styles.week}>
        {WEEK.map((day) => (
          <View key={day}>
            <Pill
              fill
              label={weekdayName(t, day, 'short')}
              on={days.includes(day)}
              onPress={() => set(WEEK.filter((each) => days.includes(each) !== (each === day)))}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}

function AlertEditor({
  alert,
}: {
  alert: Conditions & { beachId: string; id?: string };
}): ReactNode {
  const t = useT();
  const { windUnit } = usePreferences();
  const { permission, ask } = usePushPermission();
  const create = useWrite(createAlert, [listAlerts]);
  const update = useWrite(updateAlert, [listAlerts, getAlert]);

  const shownWind = windSpeedIn(windUnit, alert.maxWindKph);
  const initial = {
    beachId: alert.beachId,
    minWaveM: String(alert.minWaveM),
    minPeriodS: String(alert.minPeriodS),
    maxWindKph: String(shownWind),
    days: alert.days,
    fromHour: formatClock(alert.fromHour),
    toHour: formatClock(alert.toHour),
  };
  const toInput = (values: typeof initial): object => ({
    ...values,
    fromHour: parseInt(values.fromHour, 10),
    toHour: parseInt(values.toHour, 10),
  });
  // The wind is typed in the chosen unit. Left as it was, it is not rounded through knots and back.
  const inKph = <T extends Conditions>(typed: T): T => ({
    ...typed,
    maxWindKph:
      typed.maxWindKph === shownWind ? alert.maxWindKph : kphOf(windUnit, typed.maxWindKph),
  });

  const form = useForm({
    schema: alertFields,
    initial,
    toInput,
    save: (typed) =>
      alert.id
        ? update({ params: { id: alert.id }, input: inKph(typed) })
        : create({ input: inKph(typed) }),
    onSaved() {
      if (permission === 'undetermined') void ask();
      router.dismissTo(screens.myAlerts);
    },
  });
  const draft = parse(alertFields, toInput(form.values));

  return (
    <FormScreen
      form={form}
      title={t('alerts.one')}
      footer={
        <>
          {draft.ok && <MatchPreview alert={inKph(draft.value)} />}
          <Submit form={form} label={t('common.save')} />
        </>
      }
    >
      <Panel>
        <BeachField />
        <TextField
          name="minWaveM"
          kind="decimal"
          label={t('alerts.minWave')}
          unit={t('forecast.unit.m')}
        />
        <Pair>
          <TextField
            name="minPeriodS"
            kind="decimal"
            label={t('alerts.minPeriod')}
            unit={t('forecast.unit.s')}
          />
          <TextField
            name="maxWindKph"
            kind="decimal"
            label={t('alerts.maxWind')}
            unit={t(`forecast.unit.${windUnit}`)}
          />
        </Pair>
      </Panel>
      <Panel>
        <DaysField />
        <Pair>
          <DateField name="fromHour" mode="hour" label={t('alerts.from')} />
          <DateField name="toHour" mode="hour" label={t('alerts.to')} />
        </Pair>
      </Panel>
    </FormScreen>
  );
}

export const NewAlertScreen = ({ beachId = '' }: { beachId?: string }): ReactNode => (
  <AlertEditor alert={{ ...A_GOOD_DAY, beachId }} />
);

export function EditAlertScreen({ id }: { id: string }): ReactNode {
  return (
    <Editing
      title={useT()('alerts.one')}
      reading={useRead(getAlert, { params: { id } }, { fresh: true })}
    >
      {(alert) => <AlertEditor alert={alert} />}
    </Editing>
  );
}

const styles = StyleSheet.create({ week: { columnGap: 2 } });
