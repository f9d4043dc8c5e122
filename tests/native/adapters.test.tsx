import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { phone } from '../../device/phone';

it('hands the map its region and pins, and hands back moves and taps', () => {
  const on = { onMove: jest.fn(), onPinPress: jest.fn(), onPress: jest.fn() };
  render(
    <phone.Map
      view={{ lat: 32, lng: 34.8, spanKm: 111.195 }}
      pins={[{ id: 'shop', lat: 32.1, lng: 34.7, label: 'Shop' }]}
      locale="he"
      {...on}
    />,
  );
  const { initialRegion, onRegionChangeComplete, onPress } =
    screen.UNSAFE_getByType(NativeMap).props;
  expect(initialRegion).toMatchObject({
    latitude: 32,
    longitude: 34.8,
    latitudeDelta: expect.closeTo(1),
  });

  onRegionChangeComplete({ latitude: 31, longitude: 34, latitudeDelta: 2 });
  onPress({
    nativeEvent: { action: 'marker-press', coordinate: { latitude: 32.1, longitude: 34.7 } },
  });
  onPress({ nativeEvent: { coordinate: { latitude: 31.5, longitude: 34.5 } } });
  fireEvent(screen.root, 'mapReady');
  screen.UNSAFE_getByType(Marker).props.onPress();
  expect(on.onMove).toHaveBeenCalledWith({ lat: 31, lng: 34, spanKm: expect.closeTo(222.39) });
  expect(on.onPress.mock.calls).toEqual([[{ lat: 31.5, lng: 34.5 }]]);
  expect(on.onPinPress).toHaveBeenCalledWith('shop');
});

it.each([
  ['date', '2027-03-26'],
  ['time', '02:30'],
])(
  'gives back the %s that the picker was given, through a callback that stays the same',
  (mode, value) => {
    const { Picker, isDialog } = phone.datePicker;
    const onChange = jest.fn();
    render(
      <Picker
        {...{ mode, value }}
        label="When"
        locale="he"
        onChange={() => {}}
        onDismiss={() => {}}
      />,
    );
    const first = screen.root.props.onValueChange;
    screen.rerender(
      <Picker {...{ mode, value, onChange }} label="When" locale="he" onDismiss={() => {}} />,
    );
    fireEvent(screen.root, 'valueChange', {}, screen.root.props.value);
    expect([onChange.mock.calls, screen.root.props.onValueChange, isDialog]).toEqual([
      [[value]],
      first,
      Platform.OS === 'android',
    ]);
  },
);

it('makes an upload part that React Native’s own FormData sends as a file', async () => {
  const form = new PhoneFormData();
  form.append('file', await phone.uploadPart('file:///photo.jpg'));
  expect(form.getParts()).toMatchObject([
    {
      uri: 'file:///photo.jpg',
      headers: {
        'content-type': 'image/jpeg',
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
      },
    },
  ]);
});

it('asks for push with a channel on Android, and gives the phone’s own token', async () => {
  expect([await phone.push.permission(), await phone.push.ask('Yalla Yam')]).toEqual([
    'undetermined',
    'granted',
  ]);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
  expect(await phone.push.token()).toEqual({ token: 'native-token', platform: Platform.OS });
});

it('follows the tap on a push that started the app', () => {
  const opened = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({});
  phone.push.listen({ opened, received() {} })();
  expect(opened).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
