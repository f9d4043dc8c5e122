import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BusinessScreen } from '../../ui/businesses/BusinessScreen';

export default function BusinessRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BusinessScreen id={id} />;
}
