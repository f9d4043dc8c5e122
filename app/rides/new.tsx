import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewRideScreen } from '../../ui/rides/RideEditor';

export default function NewRideRoute(): ReactNode {
  const { type, beachId, departAt } = useLocalSearchParams<{
    type?: string;
    beachId?: string;
    departAt?: string;
  }>();
  return <NewRideScreen type={type} beachId={beachId} departAt={departAt} />;
}
