import type { Schema } from '../../api/types';
import { getFormFileId } from '../../components/uploads/formFiles';
import { parsePriceInput } from '../../utils/money';
import { extractFirstName } from '../../utils/text';
import type { ProfileField, ProfileValues } from './profileForm';

export type Audience = 'everyone' | 'matches';

/** Returns the unsaved form in the shape in which the server would send it to `audience`. */
export function buildPreviewProfile(
  values: ProfileValues,
  user: Schema<'User'>,
  audience: Audience,
): Schema<'RoommateProfile'> {
  function keepIfVisible<Value>(field: ProfileField, value: Value): Value | undefined {
    return ['everyone', audience].includes(values.visibility[field]) ? value : undefined;
  }

  return {
    user: {
      id: user.id,
      firstName: extractFirstName(user.displayName),
      avatarKey: user.avatarKey,
      studentVerified: user.studentVerified,
    },
    budgetMin: keepIfVisible('budget', parsePriceInput(values.budgetMin) ?? 0),
    budgetMax: keepIfVisible('budget', parsePriceInput(values.budgetMax) ?? 0),
    currency: keepIfVisible('budget', values.currency),
    universityId: keepIfVisible('university', user.university?.id),
    universityName: keepIfVisible('university', user.university?.shortName),
    moveIn: keepIfVisible('moveIn', values.moveIn),
    schedule: keepIfVisible('schedule', values.schedule),
    cleanliness: keepIfVisible('cleanliness', values.cleanliness),
    smoking: keepIfVisible('smoking', values.smoking),
    pets: keepIfVisible('pets', values.pets),
    partyLevel: keepIfVisible('partyLevel', values.partyLevel),
    bio: keepIfVisible('bio', values.bio.trim()),
    photoKeys: keepIfVisible('photos', values.photos.map(getFormFileId)),
  };
}
