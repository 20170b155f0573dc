import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { XLSX_MIME_TYPE } from '../../config/mimeTypes';
import { useDownload } from '../../hooks/useDownload';
import { toApiError } from '../../store/api';
import { spacing } from '../../theme';
import { Button, Card, IconDisc, Notice, Text, useToast } from '../shared';
import { useFileErrorMessage } from './useFileErrorMessage';
import type { ImportUpload } from './useImportUpload';

export function UploadCard({ upload }: { upload: ImportUpload }): ReactElement {
  const { t, i18n } = useTranslation('imports');
  const { showError } = useToast();
  const { chooseFile, isUploading, error } = upload;
  const { download, isDownloading } = useDownload();

  function shareTemplate(): void {
    download({
      path: '/imports/template',
      params: { language: i18n.language },
      fileName: `${t('start.templateName')}.xlsx`,
      mimeType: XLSX_MIME_TYPE,
    }).catch(showError);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <IconDisc icon="file-table-outline" tone="primary" size={72} />
        <Text role="heading" variant="title" weight="bold" centered>
          {t('start.title')}
        </Text>
        <Text variant="bodySmall" color="textSecondary" centered>
          {t('start.message')}
        </Text>
      </View>
      {error ? <UploadErrorNotice error={error} /> : null}
      <Button
        icon="file-upload-outline"
        label={t(isUploading ? 'start.uploading' : 'start.chooseFile')}
        loading={isUploading}
        onPress={chooseFile}
      />
      <Button
        variant="outlined"
        icon="share-variant-outline"
        label={t('start.shareTemplate')}
        loading={isDownloading}
        onPress={shareTemplate}
      />
    </Card>
  );
}

function UploadErrorNotice({ error }: { error: unknown }): ReactElement {
  const getFileErrorMessage = useFileErrorMessage();
  const { error_code: errorCode, field_errors: fieldErrors } = toApiError(error);
  // The server names the row in the field's path, as in "file.14".
  const rowNumber = Number(fieldErrors[0]?.field.split('.')[1]) || null;
  return (
    <Notice
      tone="danger"
      message={getFileErrorMessage(errorCode === 'payload_too_large' ? 'import_file_too_large' : errorCode, rowNumber)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
