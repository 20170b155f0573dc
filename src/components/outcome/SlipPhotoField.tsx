import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../services/device';
import { radii } from '../../theme';
import { PhotoModal } from '../camera/PhotoModal';
import { Button, IconButton, ListCard, ListRow } from '../shared';
import type { SlipPhoto } from './outcomeSchema';

interface SlipPhotoFieldProps {
  value: SlipPhoto | null;
  onChange: (photo: SlipPhoto | null) => void;
}

export function SlipPhotoField({ value, onChange }: SlipPhotoFieldProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { createId } = useDevice();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const name = t('common:receiptMode.photo_slip');

  return (
    <>
      {value ? (
        <ListCard>
          <ListRow
            leading={<Image source={value.uri} accessibilityLabel={name} contentFit="cover" style={styles.thumbnail} />}
            title={name}
            accessory={
              <IconButton
                icon="trash-can-outline"
                label={t('common:actions.removeItem', { name })}
                onPress={() => onChange(null)}
              />
            }
          />
        </ListCard>
      ) : (
        <Button
          variant="outlined"
          icon="camera-outline"
          label={t('outcome.addPhoto')}
          onPress={() => setIsCameraOpen(true)}
        />
      )}
      {isCameraOpen && (
        <PhotoModal
          title={name}
          onCapture={(uri) => onChange({ uri, clientId: createId() })}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 64, borderRadius: radii.sm } });
