import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BeachRidesScreen } from '../../../ui/rides/RidesScreen';

export default function BeachRidesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BeachRidesScreen id={id} />;
}
