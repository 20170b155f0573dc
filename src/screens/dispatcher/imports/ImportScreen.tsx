import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportSteps } from '../../../components/imports/ImportSteps';
import { RecentImportRow } from '../../../components/imports/RecentImportRow';
import { UploadCard } from '../../../components/imports/UploadCard';
import { useImportUpload } from '../../../components/imports/useImportUpload';
import { ListCardItem, PagedList, Screen, ScreenHeader, SectionTitle } from '../../../components/shared';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { AppScreenProps } from '../../../navigation/types';
import { api } from '../../../store/api';

export function ImportScreen({ navigation }: AppScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation('imports');
  const imports = usePagedQuery(api.endpoints.listImports, {});
  const openImport = (importId: string) => navigation.navigate('ImportReview', { importId });
  const upload = useImportUpload(openImport);

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('title')} />}>
      <PagedList
        list={imports}
        spaced={false}
        header={
          <>
            <UploadCard upload={upload} />
            <SectionTitle title={t(imports.firstPage?.items.length === 0 ? 'start.howItWorks' : 'start.recent')} />
          </>
        }
        empty={<ImportSteps />}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === imports.items.length - 1}>
            <RecentImportRow summary={item} onPress={() => openImport(item.id)} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}
