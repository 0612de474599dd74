import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCityUniversities } from '../../api/catalogue';
import type { Schema } from '../../api/types';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { FieldError } from '../../components/ui/FieldError';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { SkeletonBlock } from '../../components/ui/Skeleton';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import type { Coordinate } from '../../services/map';
import { radii, sizes, spacing } from '../../theme';
import { calculateDistanceKm } from '../../utils/distance';
import { toCoordinate } from '../../utils/mapRegions';
import { MAX_UNIVERSITY_COUNT, type ListingForm } from './listingForm';
import { useListingField } from './useListingField';

const NEARBY_DISTANCE_KM = 5;
const COLLAPSED_COUNT = 6;

function measureDistanceKm(university: Schema<'University'>, origin: Coordinate): number {
  return calculateDistanceKm(origin, toCoordinate(university));
}

function sortByDistance(
  universities: Schema<'University'>[],
  origin: Coordinate,
): Schema<'University'>[] {
  return [...universities].sort(
    (first, second) => measureDistanceKm(first, origin) - measureDistanceKm(second, origin),
  );
}

interface UniversityChoiceProps {
  form: ListingForm;
  city: Schema<'City'>;
  pin: Coordinate | null;
}

/** Lists the city's universities, nearest first, and selects the nearby ones by default. */
export function UniversityChoice({ form, city, pin }: UniversityChoiceProps): ReactElement | null {
  const { data: universities, isFetching, refetch } = useCityUniversities(city.id);
  const { value: selectedIds, error, onChange } = useListingField(form, 'universityIds');
  const [isExpanded, setIsExpanded] = useState(false);

  const selectNearby = useEffectEvent((candidates: Schema<'University'>[], origin: Coordinate) => {
    if (!form.getValues('hasChosenUniversities')) {
      const nearby = sortByDistance(candidates, origin).filter(
        (university) => measureDistanceKm(university, origin) <= NEARBY_DISTANCE_KM,
      );
      onChange(nearby.slice(0, MAX_UNIVERSITY_COUNT).map(({ id }) => id));
    }
  });
  useEffect(() => {
    if (universities && pin) {
      selectNearby(universities, pin);
    }
  }, [universities, pin]);

  function toggleUniversity(id: string): void {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    if (otherIds.length === MAX_UNIVERSITY_COUNT) {
      const message = getText('errors.field.too_many', { limit: MAX_UNIVERSITY_COUNT });
      form.setError('universityIds', { message });
      return;
    }
    form.setValue('hasChosenUniversities', true);
    onChange(selectedIds.includes(id) ? otherIds : [...selectedIds, id]);
  }

  if (universities?.length === 0) {
    return null;
  }
  const origin = pin ?? toCoordinate(city);
  const shownUniversities = sortByDistance(universities ?? [], origin).filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_COUNT || selectedIds.includes(id),
  );
  return (
    <View style={styles.field}>
      <FieldLabel text={getText('editor.address.universities', { limit: MAX_UNIVERSITY_COUNT })} />
      {!universities && isFetching && (
        <SkeletonBlock width="60%" height={sizes.chip} borderRadius={radii.pill} />
      )}
      {!universities && !isFetching && (
        <TextButton label={getText('editor.address.retryUniversities')} onPress={refetch} />
      )}
      <ChipGroup>
        {shownUniversities.map(({ id, shortName }) => (
          <Chip
            key={id}
            role="checkbox"
            label={shortName}
            icon={selectedIds.includes(id) ? Check : undefined}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleUniversity(id)}
          />
        ))}
        {universities && shownUniversities.length < universities.length && (
          <TextButton
            label={getText('editor.address.allUniversities')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xxs } });
