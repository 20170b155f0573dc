import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomerField } from '../pickers/CustomerField';
import { IconDisc, ListCard, OptionRow } from '../shared';
import type { RoleAssignment } from './roleForm';
import { ROLE_APPEARANCES, ROLES } from './roles';

interface RoleFieldsProps {
  value: RoleAssignment;
  onChange: (value: RoleAssignment) => void;
  error?: string;
  /** False on a sheet, which is already a surface. */
  inCard?: boolean;
}

/** The role choice, and the customer link that the customer role needs. */
export function RoleFields({ value, onChange, error, inCard = true }: RoleFieldsProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const Container = inCard ? ListCard : View;
  return (
    <>
      <Container>
        {ROLES.map((role) => (
          <OptionRow
            key={role}
            label={t(`common:role.${role}`)}
            description={t(`roleDescription.${role}`)}
            leading={<IconDisc {...ROLE_APPEARANCES[role]} />}
            selected={role === value.role}
            onPress={() => onChange({ ...value, role })}
          />
        ))}
      </Container>
      {value.role === 'customer' && (
        <CustomerField
          hint={t('linkedCustomerHint')}
          error={error}
          value={value.customer}
          onChange={({ id, name }) => onChange({ ...value, customer: { id, name } })}
        />
      )}
    </>
  );
}
