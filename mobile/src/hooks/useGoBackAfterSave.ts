import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves the screen in an effect, because `useDiscardGuard` is off only after the next render. */
export function useGoBackAfterSave(isSaved: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
}
