import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DriverStop } from '../../store/api';
import { spacing } from '../../theme';
import { joinParts, Text } from '../shared';
import { splitAddress } from './splitAddress';

/** A longer street is set smaller, so that it does not push the buttons off a small screen. */
const MAX_HEADLINE_LENGTH = 28;

export function StopHeading({ stop }: { stop: DriverStop }): ReactElement {
  const { t } = useTranslation();
  const { street, locality } = splitAddress(stop.address);
  const count = stop.expected_codes.length;
  // No-break spaces keep the number on the line of its noun.
  const packagesText = t('counts.packages', { count }).replaceAll(' ', '\u00A0');
  return (
    <View style={styles.heading}>
      <Text variant={street.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'} weight="bold">
        {street}
      </Text>
      {locality ? (
        <Text variant="bodySmall" color="textSecondary">
          {locality}
        </Text>
      ) : null}
      <Text variant="bodySmall" weight="medium" style={styles.recipient}>
        {joinParts(stop.name, count > 0 && packagesText)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1 },
  recipient: { marginTop: spacing.xs },
});
