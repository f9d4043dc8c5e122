import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditAlertScreen } from '../../ui/alerts/AlertEditor';

export default function EditAlertRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditAlertScreen id={id} />;
}
