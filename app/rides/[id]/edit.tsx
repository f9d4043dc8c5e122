import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditRideScreen } from '../../../ui/rides/RideEditor';

export default function EditRideRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditRideScreen id={id} />;
}
