import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { CodeScreen } from '../screens/Auth/CodeScreen.tsx';
import { DisplayNameScreen } from '../screens/Auth/DisplayNameScreen.tsx';
import { EmailScreen } from '../screens/Auth/EmailScreen.tsx';
import { CommunityRulesScreen } from '../screens/Settings/CommunityRulesScreen.tsx';
import { useStackScreenOptions } from './navigationOptions.ts';
import type { AuthStackParams } from './routes.ts';

const Stack = createStackNavigator<AuthStackParams>();

export function AuthNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const screenOptions = useStackScreenOptions();
  return (
    <Stack.Navigator initialRouteName={isSignedIn ? 'DisplayName' : 'Email'} screenOptions={screenOptions}>
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
    </Stack.Navigator>
  );
}
