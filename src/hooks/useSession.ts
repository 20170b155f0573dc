import { useState } from 'react';

import type { Company, Member } from '../store/api';
import { useAppSelector } from '../store/hooks';
import { selectCompany, selectMember } from '../store/slices/sessionSlice';

/** A signed-in screen can render once more between sign-out and its unmounting, so the last value is kept. */
function useLastValue<Value>(value: Value | null, hookName: string): Value {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) setLastValue(value);
  const result = value ?? lastValue;
  if (!result) throw new Error(`${hookName} requires a signed-in member`);
  return result;
}

export function useMember(): Member {
  return useLastValue(useAppSelector(selectMember), 'useMember');
}

export function useCompany(): Company {
  return useLastValue(useAppSelector(selectCompany), 'useCompany');
}
