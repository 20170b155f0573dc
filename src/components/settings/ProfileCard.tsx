import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMember } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { MemberSummary } from '../people/MemberSummary';
import { Card, Icon } from '../shared';
import { ProfileSheet } from './ProfileSheet';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('settings');
  const member = useMember();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card
        accessibilityLabel={t('profile.edit', { name: member.display_name })}
        onPress={() => setIsEditing(true)}
        style={styles.card}
      >
        <View style={styles.summary}>
          <MemberSummary member={member} />
        </View>
        <Icon name="pencil-outline" />
      </Card>
      {isEditing && <ProfileSheet displayName={member.display_name} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
});
