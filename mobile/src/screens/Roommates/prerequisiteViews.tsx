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
import { translate } from '../../locales';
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
          title={translate('student.pending.title')}
          message={translate('student.pending.message')}
        >
          <Button
            label={translate('student.pending.prepareProfile')}
            onPress={() => navigation.navigate('RoommateProfileEditor')}
          />
          <TextButton label={translate('student.pending.options')} onPress={openVerification} />
        </EmptyView>
      );
    case 'rejected':
      return (
        <EmptyView
          icon={FileX}
          title={translate('student.rejected.title')}
          message={query.data.rejectReason ?? undefined}
        >
          <Button label={translate('student.rejected.action')} onPress={openVerification} />
        </EmptyView>
      );
    default:
      return (
        <EmptyView
          icon={GraduationCap}
          title={translate('deck.unverified.title')}
          message={translate('deck.unverified.message')}
        >
          <Button label={translate('deck.unverified.action')} onPress={openVerification} />
        </EmptyView>
      );
  }
}

export function MissingProfileView(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={UserRoundPen}
      title={translate('deck.noProfile.title')}
      message={translate('deck.noProfile.message')}
    >
      <Button
        label={translate('deck.noProfile.action')}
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
      title={translate('deck.paused.title')}
      message={translate('deck.paused.message')}
    >
      <Button
        label={translate('deck.paused.action')}
        isLoading={resumption.isPending}
        onPress={() => resumption.mutate()}
      />
      <TextButton
        label={translate('profileEditor.open')}
        onPress={() => navigation.navigate('RoommateProfileEditor')}
      />
    </EmptyView>
  );
}
