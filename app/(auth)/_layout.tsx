import { Stack } from 'expo-router';

import { AppStack } from '@/components';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout() {
  return (
    <AppStack>
      <Stack.Screen name="welcome" />
    </AppStack>
  );
}
