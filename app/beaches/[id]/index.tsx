import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BeachScreen } from '../../../ui/forecast/BeachScreen';

export default function BeachRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BeachScreen id={id} />;
}
