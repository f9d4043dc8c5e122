import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditListingScreen } from '../../../ui/market/ListingEditor';

export default function EditListingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditListingScreen id={id} />;
}
