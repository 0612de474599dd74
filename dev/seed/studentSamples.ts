// Model-written sample students.

import type { ProfileFields } from '../client/roommates.ts';
import type { Portrait } from './users.ts';

export interface StudentSample {
  displayName: string;
  portraits: Portrait[];
  profile: ProfileFields;
  /** The student's relation to the test seeker. */
  relation?: 'likesSeeker' | 'matched' | 'unmatched';
  hasShortlist?: boolean;
}

export const STUDENT_SAMPLES: StudentSample[] = [
  {
    displayName: 'Lukas Winter',
    portraits: [
      ['short', 8],
      ['short', 22],
    ],
    relation: 'likesSeeker',
    profile: {
      budgetMin: 42_000,
      budgetMax: 65_000,
      bio: 'Mechanical engineering, third semester. I run before lectures and cook for whoever is home on Sundays.',
    },
  },
  {
    displayName: 'Amara Okafor',
    portraits: [['curly', 10]],
    relation: 'likesSeeker',
    profile: {
      bio: 'Starting my master’s in data science. I bring twelve plants and a very good coffee machine.',
      visibility: { budget: 'matches' },
    },
  },
  {
    displayName: 'Elif Demir',
    portraits: [],
    profile: {
      budgetMin: 35_000,
      budgetMax: 55_000,
      schedule: 'flexible',
      pets: 'have',
      bio: 'Architecture student with a calm, elderly cat called Pide.',
    },
  },
  {
    displayName: 'Tomás Ferreira',
    portraits: [['short', 13]],
    profile: {
      schedule: 'night',
      cleanliness: 3,
      bio: 'Erasmus from Porto, here for two semesters.',
      visibility: { photos: 'matches', budget: 'hidden', smoking: 'matches', moveIn: 'matches' },
    },
  },
  {
    displayName: 'Kwame Mensah',
    portraits: [['curly', 9]],
    profile: {
      budgetMin: 55_000,
      budgetMax: 80_000,
      schedule: 'night',
      cleanliness: 2,
      smoking: 'outside',
      partyLevel: 4,
      bio: 'Physics by day, bass player by night. I own headphones, promise.',
    },
  },
  {
    displayName: 'Mei Tanaka',
    portraits: [['bob', 11]],
    relation: 'matched',
    hasShortlist: true,
    profile: {
      cleanliness: 5,
      bio: 'Biotechnology. I like a quiet flat and long breakfasts.',
      visibility: { budget: 'matches' },
    },
  },
  {
    displayName: 'Rafael Costa',
    portraits: [['short', 12]],
    relation: 'matched',
    profile: {
      budgetMin: 30_000,
      budgetMax: 50_000,
      schedule: 'flexible',
      partyLevel: 3,
      bio: 'Computer science. Board games on Fridays, library the rest of the week.',
    },
  },
  { displayName: 'Paul Richter', portraits: [], relation: 'unmatched', profile: {} },
];

export const LETTER_SENDERS = ['Sofia Marchetti', 'Arjun Nair'];
