import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';

import { App } from '@/app';

const Stack = createNativeStackNavigator();

/** Renders one part on a screen of its own. */
export const renderPart = (part) =>
  render(
    <App>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Part">{() => part}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </App>,
  );
