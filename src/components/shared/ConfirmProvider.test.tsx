import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderScreen } from '../../testing';
import { Button } from './Button';
import { useConfirm } from './ConfirmProvider';
import { useToast } from './ToastProvider';

function OverlayButtons(): ReactElement {
  const confirm = useConfirm();
  const { showToast } = useToast();
  return (
    <>
      <Button label="Save" onPress={() => showToast('Saved.')} />
      <Button label="Delete" onPress={() => confirm({ title: 'Delete it?', confirmLabel: 'Yes' })} />
    </>
  );
}

test('opening a dialog hides the current toast', async () => {
  renderScreen(<OverlayButtons />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByText('Saved.')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Delete it?')).toBeOnTheScreen();
  expect(screen.queryByText('Saved.', { includeHiddenElements: true })).toBeNull();
});
