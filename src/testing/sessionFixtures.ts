import type { Company, Me, Member, Role } from '../store/api/sessionTypes';

export const TEST_TOKEN = 'test-token';

export const TEST_COMPANY: Company = {
  id: 'company-1',
  name: 'Riverton Couriers',
  time_zone: 'America/New_York',
  phone_region: 'US',
  distance_unit: 'km',
  average_speed_kmh: 30,
};

/** The member's id is `member-<role>`. */
export function buildMe(role: Role, memberOverrides: Partial<Member> = {}): Me {
  const member: Member = {
    id: `member-${role}`,
    email: 'sam@example.com',
    display_name: 'Sam Okafor',
    role,
    customer_id: role === 'customer' ? 'customer-1' : null,
    push_enabled: true,
    ...memberOverrides,
  };
  return { email: member.email, member, company: TEST_COMPANY };
}
