import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInScreen } from '../ui/accounts/SignInScreen';

export default function SignInRoute(): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  return <SignInScreen mode={mode} />;
}
