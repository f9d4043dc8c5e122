import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditPromotionScreen } from '../../ui/businesses/PromotionEditor';

export default function EditPromotionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPromotionScreen id={id} />;
}
