import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { TABS, TabBar } from '@/components/shell/TabBar';

// Off by default on the web, where hidden tabs would still be painted and take the keyboard focus.
enableScreens();

export default function TabsLayout(): ReactElement {
  // `freezeOnBlur` can leave the wrong tab on screen (react-native-screens#4518).
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
