import pMap from 'p-map';

import { uploadMedia } from '../client/media.ts';
import {
  createMatch,
  likeStudent,
  saveProfile,
  submitLetter,
  verifyStudent,
  type ProfileFields,
} from '../client/roommates.ts';
import type { SignedInUser } from '../client/users.ts';
import { SEED_CONCURRENCY, type SeedContext } from './context.ts';
import { drawAdmissionLetter } from './pictures/admissionLetter.ts';
import { seedShortlist } from './searches.ts';
import { LETTER_SENDERS, STUDENT_SAMPLES, type StudentSample } from './studentSamples.ts';
import { seedPerson, type Portrait } from './users.ts';

function seedSeeker(
  context: SeedContext,
  displayName: string,
  portrait?: Portrait,
): Promise<SignedInUser> {
  const mailbox = displayName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  const email = `${mailbox}@students.example`;
  return seedPerson(context, { email, displayName, roles: ['seeker'], portrait });
}

async function seedProfile(
  { stack, pictures }: SeedContext,
  user: SignedInUser,
  portraits: Portrait[],
  fields: ProfileFields,
): Promise<void> {
  await verifyStudent(stack, user);
  const photoKeys = await pMap(portraits, async (portrait) =>
    uploadMedia(user, 'profile', await pictures.getPortrait(...portrait)),
  );
  await saveProfile(user, { ...fields, photoKeys });
}

async function seedStudent(context: SeedContext, sample: StudentSample): Promise<void> {
  const { displayName, portraits, profile, relation } = sample;
  const { seeker } = context.logins;
  const avatar = relation === 'matched' ? portraits[0] : undefined;
  const student = await seedSeeker(context, displayName, avatar);
  await seedProfile(context, student, portraits, profile);
  if (relation === 'likesSeeker') {
    await likeStudent(student, seeker);
  } else if (relation) {
    const match = await createMatch(seeker, student);
    if (relation === 'unmatched') {
      await student.api.DELETE('/matches/{id}', { params: { path: { id: match.id } } });
    } else if (sample.hasShortlist) {
      await seedShortlist(context, student, match);
    }
  }
}

export async function seedStudents(context: SeedContext): Promise<void> {
  const { logins, university } = context;
  await Promise.all([
    seedProfile(context, logins.seeker, [['long', 0]], {
      bio: 'First year of medicine. Up early, in bed by eleven, and always happy to share dinner.',
    }),
    seedProfile(context, logins.studentLister, [['bun', 2]], {
      budgetMin: 35_000,
      budgetMax: 45_000,
      schedule: 'flexible',
      partyLevel: 3,
      bio: 'We have a free room in our flat of three.',
    }),
  ]);
  await pMap(STUDENT_SAMPLES, (sample) => seedStudent(context, sample), {
    concurrency: SEED_CONCURRENCY,
  });
  await pMap(LETTER_SENDERS, async (name) =>
    submitLetter(await seedSeeker(context, name), await drawAdmissionLetter(name, university.name)),
  );
}
