import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves a page whose `subject` has been deleted, as soon as it is the one that is showing. */
export function useBackWhenGone(subject) {
  const navigation = useNavigation();
  const isShowing = useIsFocused();
  useEffect(() => {
    if (!subject && isShowing) navigation.goBack();
  }, [subject, isShowing, navigation]);
}
