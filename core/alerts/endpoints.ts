import { answer, endpoint, type Page } from '../api/endpoint';
import { array, boolean, decimal, id, msg, object, whole } from '../validation';
import type { Alert } from './alert';

export const alertFields = object({
  beachId: id().required(),
  minWaveM: decimal(0, 10).required(),
  minPeriodS: decimal(0, 30).required(),
  maxWindKph: decimal(0, 200).required(),
  days: array(whole(0, 6).required()).min(1, msg('alerts.noDays')).max(7).required(),
  fromHour: whole(0, 23).required(),
  toHour: whole(0, 23)
    .required()
    .test('order', msg('alerts.hoursOrder'), (to, { parent }) => !(to < parent.fromHour)),
  active: boolean(),
});

export const listAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  access: 'self',
  output: answer<Page<Alert>>(),
});

export const createAlert = endpoint({
  method: 'POST',
  path: '/alerts',
  access: 'user',
  creates: true,
  input: alertFields,
  output: answer<Alert>(),
});

export const getAlert = endpoint({
  method: 'GET',
  path: '/alerts/:id',
  access: 'self',
  output: answer<Alert>(),
});

export const updateAlert = endpoint({
  method: 'PATCH',
  path: '/alerts/:id',
  access: 'self',
  input: alertFields.partial(),
  output: answer<Alert>(),
});

export const deleteAlert = endpoint({ method: 'DELETE', path: '/alerts/:id', access: 'self' });
