import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScannerModal } from '../../components/camera/ScannerModal';
import { SearchResults } from '../../components/search/SearchResults';
import { Button, EmptyState, IconButton, Screen, ScreenHeader, SearchField } from '../../components/shared';
import { toLatinDigits } from '../../domain/digits';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const [text, setText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const query = useDebouncedValue(toLatinDigits(text.trim()));
  const hasQuery = query.length >= MIN_QUERY_LENGTH;
  const startScanning = () => setIsScanning(true);

  function searchCode(code: string): void {
    setIsScanning(false);
    setText(code.slice(0, MAX_QUERY_LENGTH));
  }

  return (
    <Screen
      scroll={!hasQuery}
      header={
        <ScreenHeader title={t('common:actions.search')}>
          <SearchField
            autoFocus
            placeholder={t('search.placeholder')}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
            trailing={<IconButton icon="barcode-scan" label={t('search.scan')} onPress={startScanning} />}
          />
        </ScreenHeader>
      }
    >
      {hasQuery ? (
        <SearchResults query={query} />
      ) : (
        <EmptyState icon="magnify" title={t('search.introTitle')} message={t('search.introMessage')}>
          <Button variant="outlined" icon="barcode-scan" label={t('search.scanPackage')} onPress={startScanning} />
        </EmptyState>
      )}
      {isScanning && (
        <ScannerModal title={t('search.scanPackage')} onScan={searchCode} onClose={() => setIsScanning(false)} />
      )}
    </Screen>
  );
}
