import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api, type ImportDetail } from '../../store/api';
import { ListCard, Notice, Screen, SectionTitle, SegmentedControl } from '../shared';
import { BulkActions } from './BulkActions';
import { CommitBar } from './CommitBar';
import { EarlierUploadNotice } from './EarlierUploadNotice';
import { ImportHeader } from './ImportHeader';
import { ImportItemList } from './ImportItemList';
import { ImportSummaryCard } from './ImportSummaryCard';
import { ColumnsRow, OptionsRow } from './SetupRows';

type ReviewTab = 'attention' | 'tasks' | 'skipped';

export function ImportReview({ detail }: { detail: ImportDetail }): ReactElement {
  const { t } = useTranslation('imports');
  const { id: importId, counts } = detail;
  const [chosenTab, setChosenTab] = useState<ReviewTab>('attention');
  const isTabShown = {
    attention: counts.to_fix_count + counts.to_check_count > 0,
    tasks: true,
    skipped: counts.skipped_count > 0,
  };
  const tabs = (['attention', 'tasks', 'skipped'] as const).filter((name) => isTabShown[name]);
  const tab = isTabShown[chosenTab] ? chosenTab : 'tasks';

  const { listImportStops, listImportTasks } = api.endpoints;
  const lists = {
    attention: usePagedQuery(listImportStops, { importId, state: ['to_fix', 'to_check'] }),
    tasks: usePagedQuery(listImportTasks, { importId }),
    skipped: usePagedQuery(listImportStops, { importId, state: ['skipped'] }, { skip: !isTabShown.skipped }),
  };

  return (
    <Screen
      scroll={false}
      header={<ImportHeader detail={detail} />}
      footer={<CommitBar detail={detail} firstRowToFix={lists.attention.items[0]?.row_number} />}
    >
      <ImportItemList
        importId={importId}
        list={lists[tab]}
        empty={tab === 'tasks' && <Notice tone="neutral" message={t('review.noTasks')} />}
        header={
          <>
            <EarlierUploadNotice detail={detail} />
            <ImportSummaryCard counts={counts} />
            <ListCard>
              <ColumnsRow detail={detail} />
              <OptionsRow detail={detail} />
            </ListCard>
            {tabs.length > 1 ? (
              <SegmentedControl
                accessibilityLabel={t('review.tabsLabel')}
                options={tabs.map((name) => ({ value: name, label: t(`review.tabs.${name}`) }))}
                value={tab}
                onChange={setChosenTab}
              />
            ) : (
              <SectionTitle title={t('review.tabs.tasks')} />
            )}
            {tab === 'attention' && <BulkActions detail={detail} />}
          </>
        }
      />
    </Screen>
  );
}
