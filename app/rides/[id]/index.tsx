import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RideScreen } from '../../../ui/rides/RideScreen';

export default function RideRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RideScreen id={id} />;
}
