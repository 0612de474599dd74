import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Every screen draws its own header. */
export const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/**
 * Editors rise from the bottom like a modal but stay ordinary screens: iOS cannot present the
 * app's dialog or show its toast over a native modal.
 */
export const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
