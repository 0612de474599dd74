import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { buildPolicyUrl } from '../../api/policies';
import { Button } from '../../components/ui/Button';
import { Logo } from '../../components/ui/Logo';
import { Notice } from '../../components/ui/Notice';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services';
import { useSessionStore } from '../../stores/session';
import { spacing } from '../../theme';
import { WelcomeIllustration } from './WelcomeIllustration';

const COMPACT_WINDOW_HEIGHT = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const wasRevoked = useSessionStore((state) => state.wasRevoked);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <ScrollScreen
      footer={
        <>
          {wasRevoked && <Notice icon={LogOut} message={getText('signIn.welcome.revoked')} />}
          <Button
            label={getText('signIn.welcome.continue')}
            onPress={() => navigation.navigate('SignInEmail')}
          />
          <PolicyLinks />
        </>
      }
    >
      <View style={[styles.introduction, !isCompact && styles.spacious]}>
        <Logo size={isCompact ? 48 : 66} />
        <Text role="heading" variant="hero" style={!isCompact && styles.name}>
          {getText('common.appName')}
        </Text>
        <Text color="foregroundMuted" style={!isCompact && styles.tagline}>
          {getText('signIn.welcome.tagline')}
        </Text>
      </View>
      <WelcomeIllustration />
    </ScrollScreen>
  );
}

function PolicyLinks(): ReactElement {
  const { system } = useServices();
  return (
    <View style={styles.policyLinks}>
      {(['terms', 'privacy'] as const).map((page) => (
        <TextButton
          key={page}
          label={getText(`account.policies.${page}`)}
          onPress={() => system.openWebPage(buildPolicyUrl(page))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xxs },
  spacious: { paddingTop: spacing.xxl },
  name: { marginTop: spacing.sm },
  tagline: { fontSize: 19, lineHeight: 26 },
  policyLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginBottom: -spacing.xs,
  },
});
