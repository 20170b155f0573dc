import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../shared';
import { useProofPdf, type ProofSubject } from './useProofPdf';

type ProofPdfButtonProps = ProofSubject & Pick<ComponentProps<typeof Button>, 'variant' | 'style'>;

export function ProofPdfButton({ variant, style, ...subject }: ProofPdfButtonProps): ReactElement {
  const { t } = useTranslation('reports');
  const { shareProof, isPreparing } = useProofPdf(subject);
  return (
    <Button
      label={t('proof.button')}
      icon="file-pdf-box"
      variant={variant}
      style={style}
      loading={isPreparing}
      onPress={shareProof}
    />
  );
}
