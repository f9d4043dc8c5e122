/** The phone entry: hands the real device to the app. */
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { phone } from './device/phone';
import { YallaYam } from './shell/YallaYam';

export function PhoneApp(): ReactNode {
  return <YallaYam device={phone} />;
}

registerRootComponent(PhoneApp);
