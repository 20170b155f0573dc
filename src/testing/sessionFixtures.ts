import type { Company, Me, Member, Role } from '../store/api';

export const TEST_TOKEN = 'test-token';

export const TEST_COMPANY: Company = {
  id: 'company-1',
  name: 'Riverton Couriers',
  time_zone: 'America/New_York',
  phone_region: 'US',
  distance_unit: 'km',
  average_speed_kmh: 30,
  language: 'en',
  email_on_underway: false,
  email_on_delivered: false,
  email_on_failed: false,
};

/** The member's id is `member-<role>`. */
export function buildMe(role: Role, memberOverrides: Partial<Member> = {}): Me {
  const member: Member = {
    id: `member-${role}`,
    email: 'sam@example.com',
    display_name: 'Sam Okafor',
    role,
    customer_id: role === 'customer' ? 'customer-1' : null,
    customer_name: role === 'customer' ? 'Corner Pharmacy' : null,
    active: true,
    push_enabled: true,
    language: null,
    has_signed_in: true,
    ...memberOverrides,
  };
  const membership = { id: member.id, role, company_id: TEST_COMPANY.id, company_name: TEST_COMPANY.name };
  return { email: member.email, member, company: TEST_COMPANY, memberships: [membership] };
}
