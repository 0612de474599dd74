import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/currentUser';
import { useStudentVerification } from '../../api/students';
import { Row } from '../../components/ui/Row';
import { translate } from '../../locales';

export function StudentRows(): ReactElement {
  const navigation = useNavigation();
  const { studentVerified } = useCurrentUser();
  const loadedStatus = useStudentVerification().data?.status;
  const status = studentVerified ? 'verified' : (loadedStatus ?? 'unverified');
  return (
    <>
      <Row
        icon={GraduationCap}
        label={translate('student.title')}
        value={translate(`student.status.${status}`)}
        onPress={() => navigation.navigate('StudentVerification')}
      />
      <Row
        icon={UsersRound}
        label={translate('roommateProfile.title')}
        onPress={() => navigation.navigate('RoommateProfileEditor')}
      />
    </>
  );
}
