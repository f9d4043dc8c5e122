/** The whole app. An entry renders it with the device that it runs on. */
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import type { Login } from '../core/accounts/user';
import type { Preferences } from '../core/preferences';
import { SessionProvider, loadLogin } from '../state/accounts/session';
import { CacheProvider } from '../state/cache';
import { DeviceContext, type Device } from '../state/deviceContext';
import { LocationProvider } from '../state/location';
import { watchNetworkAndFocus } from '../state/network';
import { PreferencesProvider, loadPreferences } from '../state/preferences';
import { ToastProvider } from '../state/toast';
import { fonts } from './fonts';
import { Screens } from './Screens';

// The splash stays until fonts, preferences, login and saved answers are read from the phone.
void preventAutoHideAsync();

export function YallaYam({ device }: { device: Device }): ReactNode {
  const [fontsLoaded, fontsFailed] = useFonts(fonts);
  const [stored, setStored] = useState<[Preferences, Login | null]>();

  useEffect(() => {
    void Promise.all([loadPreferences(), loadLogin(device)]).then(setStored);
    return watchNetworkAndFocus(device.apiUrl);
  }, [device]);

  if (!stored) return null;
  return (
    <DeviceContext value={device}>
      <PreferencesProvider initial={stored[0]}>
        <CacheProvider>
          <SessionProvider initial={stored[1]}>
            <LocationProvider>
              <ToastProvider>{(fontsLoaded || fontsFailed) && <Screens />}</ToastProvider>
            </LocationProvider>
          </SessionProvider>
        </CacheProvider>
      </PreferencesProvider>
    </DeviceContext>
  );
}
