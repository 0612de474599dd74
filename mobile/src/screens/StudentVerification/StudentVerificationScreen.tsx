import BadgeCheck from 'lucide-react-native/icons/badge-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/currentUser';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Screen } from '../../components/ui/Screen';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { VerificationSteps } from './VerificationSteps';

export function StudentVerificationScreen({
  navigation,
}: ScreenProps<'StudentVerification'>): ReactElement {
  const { university, studentVerified } = useCurrentUser();
  if (university && !studentVerified) {
    return <VerificationSteps university={university} onClose={navigation.goBack} />;
  }
  return (
    <Screen header={<NavigationBar />}>
      {studentVerified ? (
        <EmptyView
          icon={BadgeCheck}
          title={getText('student.verified.title')}
          message={getText('student.verified.message')}
        >
          <Button label={getText('common.done')} onPress={navigation.goBack} />
        </EmptyView>
      ) : (
        <EmptyView
          icon={GraduationCap}
          title={getText('student.noUniversity.title')}
          message={getText('student.noUniversity.message')}
        >
          <Button
            label={getText('student.noUniversity.action')}
            onPress={() => navigation.navigate('AccountDetails')}
          />
        </EmptyView>
      )}
    </Screen>
  );
}
