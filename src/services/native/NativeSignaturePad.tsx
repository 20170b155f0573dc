import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { fixedColors } from '../../theme';
import type { SignaturePadProps } from '../device';

const READ_TIMEOUT_MS = 5000;

/** Hides the library's own frame and buttons. */
const CANVAS_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

function writePngFile(dataUrl: string): string {
  const file = new File(Paths.cache, `signature-${randomUUID()}.png`);
  file.create();
  file.write(dataUrl.slice(dataUrl.indexOf(',') + 1), { encoding: 'base64' });
  return file.uri;
}

export function NativeSignaturePad({
  ref,
  accessibilityLabel,
  onStrokeStart,
  onStrokeEnd,
  style,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  const resolveRead = useRef<((dataUrl: string | null) => void) | null>(null);

  /** The library answers `readSignature` through `onOK` or `onEmpty`, and not at all if its web view has died. */
  function readDataUrl(): Promise<string | null> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`The signature canvas did not answer within ${READ_TIMEOUT_MS} ms`)),
        READ_TIMEOUT_MS,
      );
      resolveRead.current = (dataUrl) => {
        clearTimeout(timer);
        resolve(dataUrl);
      };
      canvasRef.current?.readSignature();
    });
  }

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current?.clearSignature(),
    readSignature: async () => {
      const dataUrl = await readDataUrl();
      return dataUrl && writePngFile(dataUrl);
    },
  }));

  return (
    <View aria-label={accessibilityLabel} style={style}>
      <SignatureCanvas
        ref={canvasRef}
        penColor={fixedColors.ink}
        backgroundColor={fixedColors.white}
        minWidth={1}
        webStyle={CANVAS_CSS}
        // On Android this keeps a scrolling parent from taking over a stroke.
        nestedScrollEnabled
        onBegin={onStrokeStart}
        onEnd={onStrokeEnd}
        onOK={(dataUrl) => resolveRead.current?.(dataUrl)}
        onEmpty={() => resolveRead.current?.(null)}
      />
    </View>
  );
}
