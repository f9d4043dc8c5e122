import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Alert } from '../../core/alerts/alert';
import { deleteAlert, getAlert, listAlerts, updateAlert } from '../../core/alerts/endpoints';
import { formatClock, weekdayName } from '../../core/format';
import { screens } from '../../core/screens';
import { ltr } from '../../core/text';
import { useGate } from '../../state/accounts/gate';
import { useReadList } from '../../state/api/read';
import { useWrite } from '../../state/api/write';
import { useBeachName } from '../../state/forecast';
import { useT } from '../../state/preferences';
import { AddButton } from '../AddButton';
import { IconButton } from '../Button';
import { DeleteButton } from '../DeleteButton';
import { Facts } from '../Figures';
import { Row } from '../Flow';
import { Height, Period, Wind } from '../forecast/Readings';
import { BellIcon, PencilSimpleIcon } from '../icons';
import { List } from '../List';
import { SwitchRow } from '../Menu';
import { Panel } from '../Panel';
import { Screen } from '../Screen';
import { Txt } from '../Txt';
import { MatchPreview } from './MatchPreview';
import { PushHint } from './PushHint';

function AlertPanel({ alert }: { alert: Alert }): ReactNode {
  const t = useT();
  const { pass } = useGate();
  const update = useWrite(updateAlert, [listAlerts, getAlert]);
  const remove = useWrite(deleteAlert, [listAlerts, getAlert]);
  const params = { id: alert.id };
  const days =
    alert.days.length === 7
      ? t('alerts.everyDay')
      : alert.days.map((day) => weekdayName(t, day, 'short')).join(', ');
  return (
    <Panel>
      <SwitchRow
        label={useBeachName(alert.beachId)}
        hint={t(alert.active ? 'alerts.on' : 'alerts.paused')}
        on={alert.active}
        onChange={(active) => pass(() => update({ params, input: { active } }))}
      />
      <Facts
        facts={[
          { label: t('alerts.minWave'), value: <Height metres={alert.minWaveM} size="heading" /> },
          {
            label: t('alerts.minPeriod'),
            value: <Period seconds={alert.minPeriodS} size="heading" />,
          },
          { label: t('alerts.maxWind'), value: <Wind kph={alert.maxWindKph} size="heading" /> },
        ]}
      />
      {alert.active && <MatchPreview alert={alert} />}
      <Row>
        <Txt
          size="small"
          grow
        >{`${days} · ${ltr(`${formatClock(alert.fromHour)}–${formatClock(alert.toHour)}`)}`}</Txt>
        <IconButton
          icon={PencilSimpleIcon}
          label={t('common.edit')}
          onPress={() => pass(() => router.push(screens.editAlert(alert.id)))}
        />
        <DeleteButton question={t('alerts.deleteQuestion')} onDelete={() => remove({ params })} />
      </Row>
    </Panel>
  );
}

export function AlertsScreen(): ReactNode {
  const t = useT();
  return (
    <Screen
      title={t('alerts.title')}
      footer={<AddButton label={t('alerts.add')} onPress={() => router.push(screens.newAlert())} />}
    >
      <List
        reading={useReadList(listAlerts, {})}
        header={<PushHint />}
        row={(alert) => <AlertPanel alert={alert} />}
        empty={{ icon: BellIcon, title: t('alerts.none'), body: t('alerts.noneBody') }}
      />
    </Screen>
  );
}
