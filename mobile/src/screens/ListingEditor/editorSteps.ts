import type { ComponentType } from 'react';

import { AddressStep } from './AddressStep';
import { DatesStep } from './DatesStep';
import { DescriptionStep } from './DescriptionStep';
import type { EditorStepProps, ListingField } from './listingForm';
import { PhotosStep } from './PhotosStep';
import { PriceStep } from './PriceStep';
import { ProofStep } from './ProofStep';
import { TypeStep } from './TypeStep';

export interface EditorStep {
  name: 'type' | 'address' | 'price' | 'dates' | 'photos' | 'description' | 'proof';
  fields: ListingField[];
  Content: ComponentType<EditorStepProps>;
}

export const EDITOR_STEPS: EditorStep[] = [
  { name: 'type', fields: ['type'], Content: TypeStep },
  { name: 'address', fields: ['city', 'address', 'pin', 'universityIds'], Content: AddressStep },
  { name: 'price', fields: ['price', 'deposit'], Content: PriceStep },
  { name: 'dates', fields: ['availableFrom', 'availableUntil'], Content: DatesStep },
  { name: 'photos', fields: ['photos'], Content: PhotosStep },
  { name: 'description', fields: ['title', 'description'], Content: DescriptionStep },
  { name: 'proof', fields: ['proofs'], Content: ProofStep },
];

/** The preview follows the last step. */
export const PREVIEW_INDEX = EDITOR_STEPS.length;

export function hasFieldIn(step: EditorStep, errors: { field: ListingField }[]): boolean {
  return errors.some(({ field }) => step.fields.includes(field));
}
