import { formatPhone } from '../../domain/phone';
import type { Customer } from '../../store/api';
import { joinParts } from '../shared';

/** The details that tell two customers of one name apart. */
export function getCustomerSummary({ account_number, phone, email }: Customer, phoneRegion: string): string {
  return joinParts(account_number, formatPhone(phone, phoneRegion) || email);
}
