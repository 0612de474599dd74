import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../components/ui/ActionSheet';
import { IconButton } from '../../components/ui/IconButton';
import { getText } from '../../locales';

/** Leads to what has been decided already. */
export function ModerationMenu(): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={getText('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={getText('moderation.pastDecisions')}
        actions={[
          {
            label: getText('decisionLog.title'),
            icon: ScrollText,
            onPress: () => navigation.navigate('DecisionLog'),
          },
          {
            label: getText('suspendedAccounts.title'),
            icon: Ban,
            onPress: () => navigation.navigate('SuspendedAccounts'),
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
