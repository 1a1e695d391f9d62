import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BackButton } from '../components/ui/BackButton';
import type { RootStackParamList } from '../types/navigation.types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Looks modal, but stays in the stack: on iOS a native modal would cover sheets and App lock. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  headerLeft: () => <BackButton kind="close" />,
};
