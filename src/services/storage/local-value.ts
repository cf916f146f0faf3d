/** An account's value that stays on this device, such as the running timer. `name` is part of the stored format. */
export type LocalValue<Value> = { name: string; initialValue: Value };

export function readLocalValue<Value>(values: Readonly<Record<string, unknown>>, localValue: LocalValue<Value>): Value {
  return localValue.name in values ? (values[localValue.name] as Value) : localValue.initialValue;
}
