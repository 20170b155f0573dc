import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { buildDriverTask, renderScreen } from '../../testing';
import { ManualCodeSheet } from '../driver/scanner/ManualCodeSheet';
import { DeclineSheet } from '../driver/tasks/DeclineSheet';
import { StopPositionSheet } from '../editor/StopPositionSheet';
import { DriverPickerSheet } from '../pickers/DriverField';

const mockOverwriteText = jest.fn();

// The real component writes `value` to the native view whenever it differs from the typed text.
jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('react-native/Libraries/Components/TextInput/TextInput'),
);
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: () => ({ setTextAndSelection: (_view: unknown, _count: number, text: string) => mockOverwriteText(text) }),
}));

const SHEETS: [string, ReactElement][] = [
  ['Search', <DriverPickerSheet key="sheet" value={null} onChange={jest.fn()} onClose={jest.fn()} />],
  ['Position', <StopPositionSheet key="sheet" address="" stopCount={9} onMove={jest.fn()} onClose={jest.fn()} />],
  ['Package code', <ManualCodeSheet key="sheet" onSubmit={jest.fn()} onClose={jest.fn()} />],
  ['Reason', <DeclineSheet key="sheet" task={buildDriverTask()} onClose={jest.fn()} />],
];

test.each(SHEETS)(
  'a keystroke in a sheet’s "%s" field is not overwritten by the previous text',
  async (label, sheet) => {
    renderScreen(sheet, { http: { 'GET /members': { items: [], next_cursor: null } } });
    const input = await screen.findByLabelText(label);
    mockOverwriteText.mockClear();

    fireEvent(input, 'change', { nativeEvent: { text: '7', eventCount: 1 } });

    await waitFor(() => expect(screen.getByLabelText(label).props.text).toBe('7'));
    expect(mockOverwriteText).not.toHaveBeenCalled();
  },
);
