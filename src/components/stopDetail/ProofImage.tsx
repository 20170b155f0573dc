import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ImageViewer } from '../media/ImageViewer';
import { MediaImage } from '../media/MediaImage';
import { Touchable } from '../shared';

interface ProofImageProps {
  mediaKey: string;
  title: string;
  contentFit: 'contain' | 'cover';
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

/** An image that opens in the full-screen viewer. */
export function ProofImage({ mediaKey, title, contentFit, style }: ProofImageProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('viewer.open', { title })} onPress={() => setIsOpen(true)}>
        <MediaImage mediaKey={mediaKey} accessibilityLabel={title} contentFit={contentFit} style={style} />
      </Touchable>
      {isOpen && <ImageViewer mediaKey={mediaKey} title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}
