import { useTranslation } from 'react-i18next';

import { useDownload } from '../../hooks/useDownload';
import { useToast } from '../shared';

/** `reference` names the file. */
export type ProofSubject = ({ stopId: string } | { taskId: string }) & { reference: string };

type ProofPdf = { shareProof(): void; isPreparing: boolean };

export function useProofPdf(subject: ProofSubject): ProofPdf {
  const { t } = useTranslation('reports');
  const { download, isDownloading } = useDownload();
  const { showError } = useToast();

  function shareProof(): void {
    download({
      path: 'stopId' in subject ? `/stops/${subject.stopId}/proof` : `/tasks/${subject.taskId}/proof`,
      fileName: `${t('proof.fileName', { reference: subject.reference })}.pdf`,
      mimeType: 'application/pdf',
    }).catch(showError);
  }

  return { shareProof, isPreparing: isDownloading };
}
