import BadgeCheck from 'lucide-react-native/icons/badge-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/currentUser';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Screen } from '../../components/ui/Screen';
import { translate } from '../../locales';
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
          title={translate('student.verified.title')}
          message={translate('student.verified.message')}
        >
          <Button label={translate('common.done')} onPress={navigation.goBack} />
        </EmptyView>
      ) : (
        <EmptyView
          icon={GraduationCap}
          title={translate('student.noUniversity.title')}
          message={translate('student.noUniversity.message')}
        >
          <Button
            label={translate('student.noUniversity.action')}
            onPress={() => navigation.navigate('AccountDetails')}
          />
        </EmptyView>
      )}
    </Screen>
  );
}
