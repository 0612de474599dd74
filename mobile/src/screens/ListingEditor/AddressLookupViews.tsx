import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { FieldError } from '../../components/ui/FieldError';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { Icon } from '../../components/ui/Icon';
import { OptionRow } from '../../components/ui/OptionRow';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getText } from '../../locales';
import { useColors } from '../../theme';
import { joinFacts } from '../../utils/text';
import type { Pin } from './listingForm';
import { toPin, type AddressLookup } from './useAddressLookup';

interface LookupStatusProps {
  status: AddressLookup['status'];
  hasPin: boolean;
  error: string | undefined;
}

/** The line above the map, which says what to do with the pin. */
export function LookupStatus({ status, hasPin, error }: LookupStatusProps): ReactElement {
  const colors = useColors();
  const hasFailed = status === 'notFound' || status === 'unavailable' || status === 'rateLimited';
  const color = hasFailed ? 'warning' : 'foregroundMuted';
  const message = getText(
    `editor.address.status.${status === 'idle' && hasPin ? 'placed' : status}`,
  );
  useAnnouncement(hasFailed || status === 'found' ? message : undefined);
  if (error && status !== 'searching') {
    return <FieldError message={hasFailed && !hasPin ? message : error} />;
  }
  return (
    <View style={styles.status}>
      {status === 'searching' ? (
        <ActivityIndicator aria-hidden color={colors.brand} style={styles.spinner} />
      ) : (
        <Icon icon={hasFailed ? MapPinOff : MapPin} size={18} color={color} />
      )}
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

interface AddressMatchesProps {
  results: Schema<'GeocodedAddress'>[];
  pin: Pin | null;
  onSelect: (pin: Pin) => void;
}

/** Renders nothing unless the address has several matches. */
export function AddressMatches({
  results,
  pin,
  onSelect,
}: AddressMatchesProps): ReactElement | null {
  if (results.length < 2) {
    return null;
  }
  return (
    <View>
      <FieldLabel text={getText('editor.address.matches')} />
      {results.map((result) => (
        <OptionRow
          key={`${result.lat},${result.lng}`}
          label={[result.street, result.houseNumber].join(' ').trim()}
          description={joinFacts([result.postcode, result.district, result.locality])}
          isSelected={result.lat === pin?.latitude && result.lng === pin.longitude}
          onPress={() => onSelect(toPin(result))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: 6 },
  spinner: { width: 18, height: 18, transform: [{ scale: 0.8 }] },
  message: { flex: 1 },
});
