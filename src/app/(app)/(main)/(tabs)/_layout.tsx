import { Tabs } from 'expo-router/js-tabs';

import { createTabOptions, useTabBarOptions } from '@/features/navigation/tab-options';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="index" options={createTabOptions('Messages', 'chatbubble-ellipses')} />
      <Tabs.Screen name="groups" options={createTabOptions('Groups', 'people')} />
      <Tabs.Screen name="templates" options={createTabOptions('Templates', 'document-text')} />
      <Tabs.Screen name="settings" options={createTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
