import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to the start screen when a link opened this one directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
