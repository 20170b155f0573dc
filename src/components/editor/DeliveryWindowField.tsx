import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { TimeField } from '../pickers/TimeField';
import { Button, ButtonRow, SectionTitle } from '../shared';

type DeliveryWindow = { start: string | null; end: string | null };

type DeliveryWindowFieldProps = { value: DeliveryWindow; onChange(value: DeliveryWindow): void; error?: string };

export function DeliveryWindowField({ value, onChange, error }: DeliveryWindowFieldProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const clearButton = (
    <Button
      variant="text"
      label={t('common:actions.clear')}
      accessibilityLabel={t('window.clear')}
      onPress={() => onChange({ start: null, end: null })}
    />
  );

  return (
    <View style={styles.section}>
      <SectionTitle title={t('window.title')} action={value.start || value.end ? clearButton : undefined} />
      <ButtonRow>
        <TimeField
          label={t('window.start')}
          placeholder={t('window.anyTime')}
          value={value.start}
          initialTime="09:00"
          onChange={(start) => onChange({ ...value, start })}
        />
        <TimeField
          label={t('window.end')}
          placeholder={t('window.anyTime')}
          value={value.end}
          initialTime="17:00"
          onChange={(end) => onChange({ ...value, end })}
          error={error}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
