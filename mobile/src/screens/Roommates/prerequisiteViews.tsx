// What the Roommates tab shows until the user is verified and has an active profile.

import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactElement } from 'react';

import { useResumeRoommateProfile } from '../../api/roommates';
import { studentVerificationKey, useStudentVerification } from '../../api/students';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { TextButton } from '../../components/ui/TextButton';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getText } from '../../locales';
import { DeckSkeleton } from './DeckSkeleton';

export function UnverifiedView(): ReactElement {
  useRefetchOnFocus(studentVerificationKey);
  const navigation = useNavigation();
  const query = useStudentVerification();
  const openVerification = (): void => navigation.navigate('StudentVerification');

  switch (query.data?.status) {
    case undefined:
      return <QueryFallback query={query} skeleton={<DeckSkeleton />} />;
    case 'pending':
      return (
        <EmptyView
          icon={Hourglass}
          title={getText('student.pending.title')}
          message={getText('student.pending.message')}
        >
          <Button
            label={getText('student.pending.prepareProfile')}
            onPress={() => navigation.navigate('RoommateProfileEditor')}
          />
          <TextButton label={getText('student.pending.options')} onPress={openVerification} />
        </EmptyView>
      );
    case 'rejected':
      return (
        <EmptyView
          icon={FileX}
          title={getText('student.rejected.title')}
          message={query.data.rejectReason ?? undefined}
        >
          <Button label={getText('student.rejected.action')} onPress={openVerification} />
        </EmptyView>
      );
    default:
      return (
        <EmptyView
          icon={GraduationCap}
          title={getText('deck.unverified.title')}
          message={getText('deck.unverified.message')}
        >
          <Button label={getText('deck.unverified.action')} onPress={openVerification} />
        </EmptyView>
      );
  }
}

export function MissingProfileView(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={UserRoundPen}
      title={getText('deck.noProfile.title')}
      message={getText('deck.noProfile.message')}
    >
      <Button
        label={getText('deck.noProfile.action')}
        onPress={() => navigation.navigate('RoommateProfileEditor')}
      />
    </EmptyView>
  );
}

export function PausedProfileView(): ReactElement {
  const navigation = useNavigation();
  const resumption = useResumeRoommateProfile();
  return (
    <EmptyView
      icon={Pause}
      title={getText('deck.paused.title')}
      message={getText('deck.paused.message')}
    >
      <Button
        label={getText('deck.paused.action')}
        isLoading={resumption.isPending}
        onPress={() => resumption.mutate()}
      />
      <TextButton
        label={getText('profileEditor.open')}
        onPress={() => navigation.navigate('RoommateProfileEditor')}
      />
    </EmptyView>
  );
}
