import { usePreventRemove } from '@react-navigation/native';

/** Has the system's Back button or swipe call `onBack` instead of leaving the screen. */
export const useBackPress = (onBack) => usePreventRemove(true, onBack);
