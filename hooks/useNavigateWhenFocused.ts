import { useNavigation } from 'expo-router';

/**
 * For navigation that follows an `await`. The returned function runs `navigate` once this screen
 * has focus, so a slow write never closes a Crisis screen that was opened in the meantime.
 */
export function useNavigateWhenFocused(): (navigate: () => void) => void {
  const navigation = useNavigation();

  return (navigate) => {
    if (navigation.isFocused()) return navigate();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      navigate();
    });
  };
}
