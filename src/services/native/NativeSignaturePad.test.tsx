import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createRef } from 'react';

import type { SignaturePadHandle } from '../device';
import { NativeSignaturePad } from './NativeSignaturePad';

jest.mock('react-native-webview', () => {
  const { Component, createElement } = jest.requireActual<typeof import('react')>('react');
  class WebView extends Component {
    injectJavaScript = jest.fn();
    render() {
      return createElement('WebView', { ...this.props, testID: 'web-view' });
    }
  }
  return { WebView };
});

function startReading(): Promise<string | null> | undefined {
  const ref = createRef<SignaturePadHandle>();
  render(<NativeSignaturePad ref={ref} accessibilityLabel="Signature" />);
  return ref.current?.readSignature();
}

function postCanvasMessage(data: string): void {
  fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });
}

test('a drawn signature becomes a file with the decoded image', async () => {
  const reading = startReading();

  postCanvasMessage(`data:image/png;base64,${btoa('ink')}`);

  expect(await new File((await reading) ?? '').text()).toBe('ink');
});

test('an empty canvas gives null', async () => {
  const reading = startReading();

  postCanvasMessage('EMPTY');

  expect(await reading).toBeNull();
});

test('a canvas that never answers rejects instead of hanging', async () => {
  jest.useFakeTimers();
  const reading = startReading();

  jest.advanceTimersByTime(5000);

  await expect(reading).rejects.toThrow('did not answer');
});
