export type Role = 'admin' | 'dispatcher' | 'driver' | 'customer';
export type Member = {
  id: string;
  email: string;
  display_name: string;
  role: Role;
  customer_id: string | null;
  push_enabled: boolean;
};
export type Company = {
  id: string;
  name: string;
  time_zone: string;
  phone_region: string;
  distance_unit: 'km' | 'mi';
  average_speed_kmh: number;
};
export type Me = { email: string; member: Member | null; company: Company | null };
