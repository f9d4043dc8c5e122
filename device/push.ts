/** Receiving push. The token is the phone's own, from Apple or Google, for any sender to use. */
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Device, Permission } from '../state/deviceContext';

// Android 13 reports "denied" before it has ever asked.
const toPermission = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

export const push: Device['push'] = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async ask(channelName) {
    // Android shows its question only to an app that has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('default', {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async token() {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  listen({ received, opened }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const open = (): void => {
      Notifications.clearLastNotificationResponse();
      opened();
    };
    // The tap that started the app came before anyone was listening.
    if (Notifications.getLastNotificationResponse()) open();
    const subscriptions = [
      Notifications.addNotificationReceivedListener(received),
      Notifications.addNotificationResponseReceivedListener(open),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
