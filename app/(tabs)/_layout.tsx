import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Dock, TABS } from '../../ui/Dock';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <Dock {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
