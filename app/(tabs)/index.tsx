import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { screens } from '../../core/screens';
import { usePreferences } from '../../state/preferences';
import { ForecastScreen } from '../../ui/forecast/ForecastScreen';

export default function ForecastRoute(): ReactNode {
  return usePreferences().welcomed ? <ForecastScreen /> : <Redirect href={screens.welcome} />;
}
