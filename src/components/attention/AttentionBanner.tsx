import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../shared';

export function AttentionBanner({ itemCount }: { itemCount: number }): ReactElement {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation();
  return (
    <Notice message={t('attention.banner', { count: itemCount })} onPress={() => navigation.navigate('Attention')} />
  );
}
