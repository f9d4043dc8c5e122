import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewAlertScreen } from '../../ui/alerts/AlertEditor';

export default function NewAlertRoute(): ReactNode {
  const { beachId } = useLocalSearchParams<{ beachId?: string }>();
  return <NewAlertScreen beachId={beachId} />;
}
