import BadgeCheck from 'lucide-react-native/icons/badge-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { createStylesHook, FLOATING_SHADOW, radii, spacing } from '../../theme';

const BENEFITS = [
  { name: 'checked', icon: BadgeCheck, position: { marginLeft: 14 } },
  { name: 'students', icon: GraduationCap, position: { alignSelf: 'flex-end', marginRight: 14 } },
  { name: 'messages', icon: MessageCircle, position: { marginLeft: 28 } },
] as const;

/** The logo's two doors, with the app's three benefits in front of them. */
export function WelcomeIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.illustration}>
      <View style={[styles.door, styles.tallDoor]} />
      <View style={[styles.door, styles.shortDoor]} />
      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon, position }) => (
          <View key={name} style={[styles.benefit, position]}>
            <Icon icon={icon} size={20} color="brand" />
            <Text variant="secondaryStrong" style={styles.label}>
              {getText(`signIn.welcome.benefits.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  illustration: { flexGrow: 1, maxHeight: 330, justifyContent: 'flex-end' },
  door: {
    position: 'absolute',
    bottom: 0,
    borderTopLeftRadius: 100,
    borderTopRightRadius: 100,
    borderBottomLeftRadius: radii.photo,
    borderBottomRightRadius: radii.photo,
  },
  tallDoor: { left: 0, width: '58%', height: '100%', backgroundColor: colors.brandContainer },
  shortDoor: { right: 0, width: '38%', height: '69%', backgroundColor: colors.brand },
  benefits: { flexGrow: 0.45, justifyContent: 'space-evenly', gap: spacing.xs, paddingVertical: 6 },
  benefit: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.elevatedBackground,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1 },
}));
