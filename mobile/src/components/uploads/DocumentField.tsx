import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import { useServices } from '../../services';
import { createStylesHook, radii, spacing } from '../../theme';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { AddFileButton } from './AddFileButton';
import { deleteLocalFiles, type FormFile } from './formFiles';
import { UploadFailure } from './UploadFailure';
import { UploadProgress } from './UploadProgress';
import type { Uploads, UploadState } from './useUploads';

const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;

interface DocumentFieldProps {
  /** None or one, in the shape that `useUploads` takes. */
  documents: FormFile[];
  uploads: Uploads;
  error?: string;
  onChange: (documents: FormFile[]) => void;
}

/** One PDF or image that only moderators can read. */
export function DocumentField(props: DocumentFieldProps): ReactElement {
  const { documents, uploads, error, onChange } = props;
  const styles = useStyles();
  const { files } = useServices();
  const [pickError, setPickError] = useState<string>();
  const [formFile] = documents;
  const uploadState = formFile && uploads.getState(formFile);

  async function pickDocument(): Promise<void> {
    setPickError(undefined);
    const localFile = await files
      .pickDocument()
      .catch(() => setPickError(getText('uploads.documentUnreadable')));
    if (localFile && localFile.byteCount > MAX_DOCUMENT_BYTES) {
      files.deleteFile(localFile);
      setPickError(getText('uploads.documentTooLarge'));
    } else if (localFile) {
      onChange([{ localFile }]);
    }
  }

  function removeDocument(): void {
    onChange([]);
    deleteLocalFiles(files, documents);
  }

  return (
    <View style={styles.field}>
      {formFile && uploadState ? (
        <DocumentSummary formFile={formFile} uploadState={uploadState} onRemove={removeDocument} />
      ) : (
        <AddFileButton
          icon={FileUp}
          label={getText('uploads.addDocument')}
          hint={getText('uploads.documentHint')}
          onPress={pickDocument}
          style={styles.addButton}
        />
      )}
      {uploadState?.status === 'failed' && (
        <UploadFailure
          title={getText('uploads.documentFailed')}
          error={uploadState.error}
          onRetry={uploads.retryFailed}
        />
      )}
      <FieldError message={pickError ?? error} />
    </View>
  );
}

interface DocumentSummaryProps {
  formFile: FormFile;
  uploadState: UploadState;
  onRemove: () => void;
}

function DocumentSummary({ formFile, uploadState, onRemove }: DocumentSummaryProps): ReactElement {
  const styles = useStyles();
  const isUploaded = uploadState.status === 'uploaded';
  return (
    <View style={styles.summary}>
      <Icon icon={isUploaded ? FileCheck : FileText} size={28} color="brand" />
      <View style={styles.labels}>
        <Text variant="secondaryStrong" numberOfLines={2}>
          {'localFile' in formFile ? formFile.localFile.displayName : getText('uploads.document')}
        </Text>
        {uploadState.status === 'uploading' && <UploadProgress progress={uploadState.progress} />}
        {isUploaded && (
          <Text variant="caption" color="foregroundMuted">
            {getText('uploads.uploaded')}
          </Text>
        )}
      </View>
      <IconButton icon={X} label={getText('uploads.removeDocument')} onPress={onRemove} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  addButton: { minHeight: 140 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
    borderRadius: radii.photo,
    backgroundColor: colors.inputBackground,
  },
  labels: { flex: 1, gap: spacing.xxs },
}));
