import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that goes back, or runs `navigate`, after a request. It does nothing once
 * another screen is on top, because the stack would remove that screen instead of this one.
 */
export function useLeaveScreen() {
  const navigation = useNavigation();

  return function leaveScreen(navigate: () => void = navigation.goBack) {
    if (navigation.isFocused()) navigate();
  };
}
