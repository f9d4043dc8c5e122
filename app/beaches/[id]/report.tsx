import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewReportScreen } from '../../../ui/reports/NewReportScreen';

export default function NewReportRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewReportScreen id={id} />;
}
