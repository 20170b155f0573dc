import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportField } from '../../store/api';
import { spacing } from '../../theme';
import { Icon, Tag, Text, TitleRow, Touchable } from '../shared';

type ColumnRowProps = { name: string; sampleValue: string; field: ImportField | null | undefined; onPress(): void };

/** A column of the file, and the field that it is matched to. */
export function ColumnRow({ name, sampleValue, field, onPress }: ColumnRowProps): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <TitleRow
          style={styles.name}
          trailing={
            <Tag tone={field ? 'primary' : 'neutral'} label={t(field ? `fields.${field}` : 'columns.notUsed')} />
          }
        >
          <Text variant="subtitle">{name}</Text>
        </TitleRow>
        <Icon name="chevron-down" />
      </View>
      {sampleValue ? (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {sampleValue}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
});
