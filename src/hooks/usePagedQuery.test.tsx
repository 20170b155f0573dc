import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { api } from '../store/api';
import { createTestStore, type FakeRequest } from '../testing';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 2;

async function renderTwoPages(names: string[]) {
  function listCustomers({ params }: FakeRequest): object {
    const matches = names.filter((name) => name.includes(String(params.search)) && name > String(params.cursor ?? ''));
    const items = matches.slice(0, PAGE_SIZE).map((name) => ({ id: name, name }));
    return { items, next_cursor: matches.length > PAGE_SIZE ? items.at(-1)?.id : null };
  }
  const { store } = createTestStore({ http: { 'GET /customers': listCustomers } });
  const { result, rerender } = renderHook((search: string) => usePagedQuery(api.endpoints.listCustomers, { search }), {
    initialProps: '',
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  const getNames = () => result.current.items.map(({ name }) => name);
  await waitFor(() => expect(getNames()).toHaveLength(PAGE_SIZE));
  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.isLoadingMore).toBe(false));
  return { store, rerender, getNames };
}

test('loading more appends the next page', async () => {
  const { getNames } = await renderTwoPages(['b', 'c', 'd', 'e', 'f']);

  expect(getNames()).toEqual(['b', 'c', 'd', 'e']);
});

test('a live update reloads every loaded page, with no gap or repeat', async () => {
  const names = ['b', 'c', 'd', 'e', 'f'];
  const { store, getNames } = await renderTwoPages(names);

  names.unshift('a');
  act(() => void store.dispatch(api.util.invalidateTags(['customers'])));

  await waitFor(() => expect(getNames()).toEqual(['a', 'b', 'c', 'd']));
});

test('new filters start again from the first page', async () => {
  const { rerender, getNames } = await renderTwoPages(['b', 'c', 'd', 'e', 'f']);

  rerender('f');

  await waitFor(() => expect(getNames()).toEqual(['f']));
});
