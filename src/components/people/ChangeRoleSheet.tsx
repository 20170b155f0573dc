import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useChangeMemberRoleMutation, type Member } from '../../store/api';
import { Button, ErrorNotice, Notice, Sheet, useToast } from '../shared';
import { RoleFields } from './RoleFields';
import { createRoleAssignmentSchema, toRoleChange } from './roleForm';

export function ChangeRoleSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['people', 'common', 'errors']);
  const { showToast } = useToast();
  const [changeRole, { isLoading, error }] = useChangeMemberRoleMutation();
  const customer = member.customer_id ? { id: member.customer_id, name: member.customer_name ?? '' } : null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ assignment: createRoleAssignmentSchema(t('errors:customer_required')) })),
    defaultValues: { assignment: { role: member.role, customer } },
  });
  const { field, fieldState } = useController({ control, name: 'assignment' });

  const saveRole = handleSubmit(async ({ assignment }) => {
    const result = await changeRole({ memberId: member.id, roleChange: toRoleChange(assignment) });
    if (result.error) return;
    showToast(t('changeRole.done'));
    onClose();
  });

  return (
    <Sheet visible title={t('changeRole.title')} subtitle={member.display_name} onClose={onClose}>
      <RoleFields inCard={false} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
      {member.role === 'driver' && field.value.role !== 'driver' && <Notice message={t('changeRole.driverWarning')} />}
      <ErrorNotice error={error} />
      <Button label={t('common:actions.save')} loading={isLoading} onPress={saveRole} />
    </Sheet>
  );
}
