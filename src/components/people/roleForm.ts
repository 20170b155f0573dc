import { z } from 'zod';

import type { RoleChange } from '../../store/api';
import { ROLES } from './roles';

const roleAssignmentSchema = z.object({
  role: z.enum(ROLES),
  customer: z.object({ id: z.string(), name: z.string() }).nullable(),
});

export type RoleAssignment = z.infer<typeof roleAssignmentSchema>;

export function createRoleAssignmentSchema(customerRequiredMessage: string): typeof roleAssignmentSchema {
  return roleAssignmentSchema.refine(
    ({ role, customer }) => role !== 'customer' || customer !== null,
    customerRequiredMessage,
  );
}

export function toRoleChange({ role, customer }: RoleAssignment): RoleChange {
  return { role, customer_id: role === 'customer' ? customer?.id : null };
}
