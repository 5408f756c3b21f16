import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ForgotPasswordScreen } from '../features/auth/ForgotPasswordScreen.js';
import { RequestLinkScreen } from '../features/auth/RequestLinkScreen.js';
import { SignInScreen } from '../features/auth/SignInScreen.js';
import { SignUpScreen } from '../features/auth/SignUpScreen.js';
import { AppNavigationContainer, STACK_OPTIONS } from './AppNavigationContainer.js';

const Stack = createNativeStackNavigator();

const LINKING_CONFIG = {
  initialRouteName: 'SignIn',
  screens: {
    SignIn: 'sign-in',
    SignUp: 'sign-up',
    RequestLink: 'email-link',
    ForgotPassword: 'forgot-password',
  },
};

export function SignedOutNavigator() {
  return (
    <AppNavigationContainer linkingConfig={LINKING_CONFIG}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="RequestLink" component={RequestLinkScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
