import type { ReactElement } from 'react';

import { ImportHeader } from '../../../components/imports/ImportHeader';
import { ImportFailure, ImportResult } from '../../../components/imports/ImportOutcome';
import { ImportProgress } from '../../../components/imports/ImportProgress';
import { ImportQuestions } from '../../../components/imports/ImportQuestions';
import { ImportReview } from '../../../components/imports/ImportReview';
import { QueryScreen, Screen } from '../../../components/shared';
import type { AppScreenProps } from '../../../navigation/types';
import { useGetImportQuery, type ImportDetail } from '../../../store/api';

const VIEWS_BY_STATUS = {
  reading: ImportProgress,
  checking: ImportProgress,
  failed: ImportFailure,
  saved: ImportResult,
  published: ImportResult,
};

/** Follows one file from its upload to its tasks. */
export function ImportReviewScreen({ route }: AppScreenProps<'ImportReview'>): ReactElement {
  const query = useGetImportQuery({ importId: route.params.importId }, { refetchOnMountOrArgChange: true });

  const header = <ImportHeader detail={query.currentData} />;

  function renderImport(detail: ImportDetail): ReactElement {
    if (detail.status === 'in_review')
      return detail.questions.length > 0 ? <ImportQuestions detail={detail} /> : <ImportReview detail={detail} />;
    const StatusView = VIEWS_BY_STATUS[detail.status];
    return (
      <Screen header={header}>
        <StatusView detail={detail} />
      </Screen>
    );
  }

  return (
    <QueryScreen query={query} header={header}>
      {renderImport}
    </QueryScreen>
  );
}
