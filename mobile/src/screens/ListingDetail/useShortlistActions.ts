import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';

import { useMatches } from '../../api/matches';
import { useAddShortlistEntry } from '../../api/shortlists';
import type { Schema } from '../../api/types';
import type { SheetAction } from '../../components/ui/ActionSheet';
import { getText } from '../../locales';
import { showToast } from '../../stores/toast';
import { getMemberName } from '../../utils/chatText';

/** Returns one menu entry for each of the user's most recent matches. */
export function useShortlistActions(listingId: string): SheetAction[] {
  const navigation = useNavigation();
  const { data: matches = [] } = useMatches();
  const addition = useAddShortlistEntry();

  function confirmAddition({ id: matchId, user }: Schema<'Match'>): void {
    showToast({
      message: getText('shortlist.addedToast', { name: getMemberName(user) }),
      tone: 'success',
      action: {
        label: getText('shortlist.view'),
        onPress: () => navigation.navigate('Shortlist', { matchId }),
      },
    });
  }

  return matches.map((match) => ({
    label: getText('shortlist.addWith', { name: getMemberName(match.user) }),
    icon: ListPlus,
    onPress: () =>
      addition.mutate(
        { matchId: match.id, listingId },
        { onSuccess: () => confirmAddition(match) },
      ),
  }));
}
