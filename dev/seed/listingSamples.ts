// Model-written sample listings. The streets exist, but the places and the people do not.

import type { Schemas } from '../client/api.ts';
import type { AACHEN_STREETS } from '../stack/aachenStreets.ts';
import type { SamplePerson } from './users.ts';

type ListingType = Schemas['ListingType'];

export const OTHER_LISTERS: SamplePerson[] = [
  {
    email: 'petra@mail.example',
    displayName: 'Petra Lenzen',
    roles: ['lister'],
    portrait: ['bob', 7],
  },
  {
    email: 'emre@mail.example',
    displayName: 'Emre Yıldız',
    roles: ['seeker', 'lister'],
    portrait: ['curly', 1],
  },
  {
    email: 'chloe@mail.example',
    displayName: 'Chloé Martin',
    roles: ['seeker', 'lister'],
    portrait: ['long', 12],
  },
  {
    email: 'samuel@mail.example',
    displayName: 'Samuel Okafor',
    roles: ['lister'],
    portrait: ['short', 6],
  },
  { email: 'wolfgang@mail.example', displayName: 'Wolfgang Jansen', roles: ['lister'] },
];

/** `unverified` is an active listing whose price was edited after its approval. */
export type SampleState = Schemas['ListingStatus'] | 'unverified';

export type ListingSample = [
  type: ListingType,
  title: string,
  street: keyof typeof AACHEN_STREETS,
  rentInEuros: number,
  state?: SampleState,
];

export const STUDENT_LISTER_SAMPLES: ListingSample[] = [
  ['room', 'Bright room in a flat of three', 'Turmstraße', 420],
  ['room', 'Small room for the summer term', 'Turmstraße', 330, 'pending'],
];

export const LANDLORD_SAMPLES: ListingSample[] = [
  ['studio', 'Studio with its own kitchen, top floor', 'Königstraße', 585],
  ['flat', 'Two-room flat for two students', 'Junkerstraße', 890],
  ['room', 'Renovated room by the Westpark', 'Vaalser Straße', 395, 'unverified'],
  ['studio', 'New studio near the main station', 'Theaterstraße', 640, 'pending'],
  ['room', 'Attic room with a skylight', 'Boxgraben', 360, 'rejected'],
  ['flat', 'Garden flat in Burtscheid', 'Kapellenstraße', 980, 'paused'],
  ['studio', 'Compact studio by the Kurpark', 'Passstraße', 510, 'rented'],
  ['room', 'Room above the bakery', 'Jakobstraße', 380, 'draft'],
];

export const OTHER_SAMPLES: ListingSample[] = [
  ['room', 'Quiet room in the Pontviertel', 'Pontstraße', 465],
  ['studio', 'Sunny studio below the Lousberg', 'Lousbergstraße', 620],
  ['room', 'Room in an international flatshare', 'Roermonder Straße', 375],
  ['flat', 'Period flat with high ceilings', 'Oppenhoffallee', 1150],
  ['room', 'Big room with a balcony', 'Melatener Straße', 490],
  ['studio', 'Furnished studio, ready to move in', 'Süsterfeldstraße', 560],
  ['room', 'Cosy room, five minutes from lectures', 'Mauerstraße', 410],
  ['room', 'Room in a house with a garden', 'Rathausstraße', 340],
  ['flat', 'Three rooms, made for a flatshare', 'Bismarckstraße', 1290],
  ['studio', 'Studio next to the university hospital', 'Kullenhofstraße', 530],
  ['room', 'Corner room with two windows', 'Sandkaulstraße', 435],
  ['room', 'Sublet while I’m on Erasmus', 'Rütscher Straße', 295],
  ['studio', 'Courtyard studio in the old town', 'Alexanderstraße', 675],
  ['flat', 'Small flat for a couple', 'Lütticher Straße', 760],
  ['room', 'Room with two engineers and a cat', 'Halifaxstraße', 365],
  ['room', 'Large room in the Frankenberger Viertel', 'Viktoriastraße', 480],
  ['studio', 'Studio across from FH Aachen', 'Eupener Straße', 495],
  ['room', 'Affordable room on the bus line', 'Trierer Straße', 280],
  ['flat', 'Maisonette with a roof terrace', 'Südstraße', 1080],
  ['room', 'Room in a vegetarian flatshare', 'Jakobstraße', 400],
  ['studio', 'Modern studio with a lift and a bike cellar', 'Krefelder Straße', 599],
  ['room', 'Calm room for exam season and beyond', 'Malmedyer Straße', 355],
  ['flat', 'Bright two-room flat by the park', 'Jülicher Straße', 820],
  ['room', 'Room with its own bathroom', 'Adalbertsteinweg', 512.5],
  [
    'room',
    'A very generous room with a bay window in a friendly six-person house near town',
    'Oppenhoffallee',
    445,
  ],
  ['studio', 'Ground-floor studio, step-free', 'Vaalser Straße', 545],
  ['room', 'Room facing the courtyard', 'Boxgraben', 385],
  ['flat', 'Loft in a former cloth factory', 'Mauerstraße', 1240, 'pending'],
  ['room', 'Room near the Audimax', 'Pontstraße', 450, 'pending'],
  ['studio', 'Studio with a view of the cathedral', 'Südstraße', 690, 'rented'],
];

export const DESCRIPTIONS: Record<ListingType, string[]> = {
  room: [
    'South-facing and 16 m², with a big desk and a wardrobe. You share the kitchen and the bathroom with two students.\n\nWe cook together on Sundays and keep it quiet during exams.',
    'A 14 m² room with wooden floors in a relaxed flatshare. The kitchen has a dishwasher, and there is a washing machine in the cellar.\n\nA supermarket and a bus stop are around the corner.',
    '19 m² on the second floor, facing away from the street. We speak English and German at home, and you can register at this address.',
  ],
  studio: [
    'A 24 m² studio with its own kitchenette and bathroom. The house has fibre internet, a laundry room and a locked bike cellar.\n\nViewings in person or by video call.',
    '28 m² all to yourself, repainted this year, with plenty of storage. Most neighbours are students, and the caretaker lives in the house.',
  ],
  flat: [
    'Separate rooms off one hallway, so it works well for sharing. The kitchen has space for a table, and the bathroom has a window and a tub.\n\nEach tenant can have their own contract.',
    'A bright, well-kept flat with a fitted kitchen and a cellar. Cafés and the weekly market are a short walk away. Pets are welcome by arrangement.',
  ],
};

export const REJECTION_REASON =
  'The photos show a different room from the one you describe. Please add photos of the attic room.';
