import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchAddressesQuery, type AddressMatch } from '../../store/api';

const MIN_QUERY_LENGTH = 3;

export interface AddressMatches {
  /** The previous text's matches stay while the next load, so a list of them does not flicker. */
  items: AddressMatch[] | undefined;
  /** The one building that the whole of the current text names. */
  exactMatch: AddressMatch | undefined;
  isError: boolean;
  refetch(): void;
}

export function useAddressMatches(typedText: string, { skip }: { skip: boolean }): AddressMatches {
  const query = useDebouncedValue(typedText.trim());
  const isSkipped = skip || query.length < MIN_QUERY_LENGTH;
  const { data, currentData, isError, refetch } = useSearchAddressesQuery({ query }, { skip: isSkipped });
  const bestMatch = query === typedText.trim() ? currentData?.items[0] : undefined;
  return {
    items: isSkipped ? undefined : data?.items,
    exactMatch: bestMatch?.needs_confirmation ? undefined : bestMatch,
    isError,
    refetch,
  };
}
