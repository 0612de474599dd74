import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/currentUser';
import { useStudentVerification } from '../../api/students';
import { Row } from '../../components/ui/Row';
import { getText } from '../../locales';

export function StudentRows(): ReactElement {
  const navigation = useNavigation();
  const { studentVerified } = useCurrentUser();
  const loadedStatus = useStudentVerification().data?.status;
  const status = studentVerified ? 'verified' : (loadedStatus ?? 'unverified');
  return (
    <>
      <Row
        icon={GraduationCap}
        label={getText('student.title')}
        value={getText(`student.status.${status}`)}
        onPress={() => navigation.navigate('StudentVerification')}
      />
      <Row
        icon={UsersRound}
        label={getText('roommateProfile.title')}
        onPress={() => navigation.navigate('RoommateProfileEditor')}
      />
    </>
  );
}
