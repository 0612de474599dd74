import Calendar from 'lucide-react-native/icons/calendar';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Schema } from '../../api/types';
import { useCancelViewing, useViewing } from '../../api/viewings';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { requestConfirmation } from '../../stores/confirmation';
import { createStylesHook, spacing, useColors } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { BUBBLE_RADIUS } from './MessageBubble';
import { OfferedTimes } from './OfferedTimes';

interface ViewingProps {
  viewing: Schema<'Viewing'>;
  isLister: boolean;
}

export function ViewingCard({
  viewingId,
  isLister,
}: {
  viewingId: string;
  isLister: boolean;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { data: viewing, isFetching, refetch } = useViewing(viewingId);
  const mode = viewing?.mode ?? 'in_person';
  const isBooked = viewing?.status === 'booked';
  return (
    <View style={[styles.card, isLister ? styles.own : styles.received, isBooked && styles.booked]}>
      <View style={styles.heading}>
        <Icon
          icon={mode === 'video' ? Video : Calendar}
          size={20}
          color={viewing?.status === 'cancelled' ? 'foregroundMuted' : 'brand'}
        />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {getText(`viewing.title.${mode}`)}
        </Text>
      </View>
      {viewing && <ViewingState viewing={viewing} isLister={isLister} />}
      {viewing?.canCancel && <CancelButton viewing={viewing} isLister={isLister} />}
      {!viewing && isFetching && (
        <ActivityIndicator
          aria-label={getText('common.loading')}
          color={colors.brand}
          style={styles.details}
        />
      )}
      {!viewing && !isFetching && (
        <>
          <Text variant="secondary" color="foregroundMuted" style={styles.error}>
            {getText('common.loadErrorTitle')}
          </Text>
          <TextButton label={getText('common.retry')} onPress={refetch} style={styles.action} />
        </>
      )}
    </View>
  );
}

function ViewingState({ viewing, isLister }: ViewingProps): ReactElement {
  const styles = useStyles();
  const { system } = useServices();
  const { status, startsAt, videoUrl } = viewing;
  if (status === 'offered') {
    return <OfferedTimes viewing={viewing} canChoose={!isLister} />;
  }
  if (!startsAt) {
    return (
      <Text variant="secondary" color="foregroundMuted" style={styles.details}>
        {getText('viewing.offerClosed')}
      </Text>
    );
  }
  const isBooked = status === 'booked';
  return (
    <View style={styles.details}>
      <Text
        variant="price"
        color={isBooked ? 'foreground' : 'foregroundMuted'}
        style={!isBooked && styles.cancelledTime}
      >
        {formatDateTime(new Date(startsAt))}
      </Text>
      <Text variant="caption" color="foregroundMuted">
        {getText(`viewing.status.${status}`)}
      </Text>
      {isBooked && videoUrl && (
        <>
          <Button
            label={getText('viewing.join')}
            size="small"
            onPress={() => system.openWebPage(videoUrl)}
            style={styles.join}
          />
          <Text selectable variant="caption" color="foregroundMuted">
            {videoUrl}
          </Text>
        </>
      )}
    </View>
  );
}

function CancelButton({ viewing, isLister }: ViewingProps): ReactElement {
  const styles = useStyles();
  const cancellation = useCancelViewing(viewing.id);
  const offerAction = isLister ? 'withdraw' : 'decline';
  const action = viewing.status === 'booked' ? 'cancel' : offerAction;

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText(`viewing.${action}.title`),
      message: getText(`viewing.${action}.message`),
      confirmLabel: getText(`viewing.${action}.confirm`),
      cancelLabel: getText('viewing.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate();
    }
  }

  return (
    <TextButton
      label={getText(`viewing.${action}.label`)}
      color="foregroundMuted"
      isDisabled={cancellation.isPending}
      onPress={confirmCancellation}
      style={styles.action}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: 280,
    maxWidth: '92%',
    marginVertical: 3,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
    paddingHorizontal: 14,
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.inputBackground,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
  booked: { backgroundColor: colors.brandContainer },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  details: { gap: 2, paddingVertical: spacing.xs },
  error: { paddingTop: spacing.xs },
  cancelledTime: { textDecorationLine: 'line-through' },
  join: { marginTop: spacing.xs, marginBottom: spacing.xxs },
  action: { alignSelf: 'flex-start' },
}));
