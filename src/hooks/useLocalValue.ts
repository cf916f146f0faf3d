import { readLocalValue, type LocalValue } from '@/services/storage/local-value';

import { useAccountState } from './useAccountState';

export function useLocalValue<Value>(localValue: LocalValue<Value>): Value {
  return useAccountState((state) => readLocalValue(state.values, localValue));
}
