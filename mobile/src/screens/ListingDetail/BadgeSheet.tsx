import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { getText } from '../../locales';

const POINT_ICONS = {
  reviewed: BadgeCheck,
  edited: Clock,
  withProof: FileCheck,
  withoutProof: FileX,
  viewing: ShieldAlert,
};

interface BadgeSheetProps {
  listing: Schema<'Listing'>;
  isOpen: boolean;
  onClose: () => void;
}

/** Explains what the verified badge does and does not promise for this listing. */
export function BadgeSheet({ listing, isOpen, onClose }: BadgeSheetProps): ReactElement {
  const points: (keyof typeof POINT_ICONS)[] = listing.verified
    ? ['reviewed', listing.proofChecked ? 'withProof' : 'withoutProof', 'viewing']
    : ['edited', 'viewing'];
  return (
    <Sheet
      isOpen={isOpen}
      title={getText('listing.badge.title')}
      footer={<Button label={getText('common.done')} variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      {points.map((point) => (
        <Row
          key={point}
          icon={POINT_ICONS[point]}
          label={getText(`listing.badge.points.${point}.label`)}
          description={getText(`listing.badge.points.${point}.description`)}
          hasSeparator={point !== 'viewing'}
        />
      ))}
    </Sheet>
  );
}
