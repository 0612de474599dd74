import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';

import { usePdfPreview } from '../../api/moderation';
import { ImageViewer } from '../../components/ImageViewer';
import { MediaImage } from '../../components/MediaImage';
import { Row } from '../../components/ui/Row';
import { getText } from '../../locales';

interface ProofRowProps {
  label: string;
  proofKey: string;
  isPdf: boolean;
}

/** Opens a PDF in the system's viewer, and an image in the app's. */
export function ProofRow({ label, proofKey, isPdf }: ProofRowProps): ReactElement {
  const pdfPreview = usePdfPreview();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (isPdf) {
    return (
      <Row
        icon={FileText}
        label={label}
        description={getText(pdfPreview.isPending ? 'common.loading' : 'moderation.proof.pdf')}
        onPress={() => pdfPreview.isPending || pdfPreview.mutate(proofKey)}
      />
    );
  }
  return (
    <>
      <Row
        leading={
          <MediaImage
            mediaKey={proofKey}
            size="thumbnail"
            cachePolicy="memory"
            style={{ width: 44, height: 44, borderRadius: 8 }}
          />
        }
        label={label}
        description={getText('moderation.proof.image')}
        onPress={() => setIsViewerOpen(true)}
      />
      <ImageViewer
        mediaKeys={[proofKey]}
        isConfidential
        openIndex={isViewerOpen ? 0 : null}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}
