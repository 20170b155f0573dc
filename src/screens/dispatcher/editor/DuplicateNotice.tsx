import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { copyParcelDetails } from '../../../components/editor/taskDraft';
import { Notice } from '../../../components/shared';
import type { Task } from '../../../store/api';
import type { TaskEditor } from './useTaskEditor';

/** Says what a duplicate left out, and offers to copy it after all. */
export function DuplicateNotice({ editor, original }: { editor: TaskEditor; original: Task }): ReactElement | null {
  const { t } = useTranslation('editor');
  const [isCopied, setIsCopied] = useState(false);
  const hasParcelDetails = original.stops.some((stop) => stop.expected_codes.length > 0 || stop.order_reference);

  function copyDetails(): void {
    editor.setStops(copyParcelDetails(editor.stops, original));
    setIsCopied(true);
  }

  if (isCopied || !hasParcelDetails) return null;
  return (
    <Notice tone="info" message={t('duplicate.leftOut')} actionLabel={t('duplicate.copy')} onPress={copyDetails} />
  );
}
