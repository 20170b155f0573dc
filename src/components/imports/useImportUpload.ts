import { XLSX_MIME_TYPE } from '../../config/mimeTypes';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../services/device';
import { useUploadImportMutation, type ApiError, type ImportFile } from '../../store/api';

/** Android's file providers label a CSV file with any of these. */
const SPREADSHEET_MIME_TYPES = [
  XLSX_MIME_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];
const MAX_FILE_BYTES = 10 * 1024 * 1024;
const FILE_TOO_LARGE: ApiError = {
  status: 413,
  error_code: 'import_file_too_large',
  message: `The file exceeds ${MAX_FILE_BYTES} bytes.`,
  field_errors: [],
  is_conflict: false,
};

export type ImportUpload = { chooseFile(): void; isUploading: boolean; error: unknown };

/** Opens the file picker and uploads the chosen file. */
export function useImportUpload(onUploaded: (importId: string) => void): ImportUpload {
  const { files, createId } = useDevice();
  const [uploadImport] = useUploadImportMutation();

  const { run, isRunning, error } = useAsyncAction(async () => {
    const file = await files.pickDocument(SPREADSHEET_MIME_TYPES);
    if (!file) return;
    if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) throw FILE_TOO_LARGE;
    const form = new FormData();
    await files.appendFormPart(form, 'file', file);
    // The generated type describes the form's parts; the request takes the form itself.
    const importFile = form as unknown as ImportFile;
    const { id } = await uploadImport({ clientId: createId(), fileName: file.name, importFile }).unwrap();
    onUploaded(id);
  });

  return { chooseFile: run, isUploading: isRunning, error };
}
