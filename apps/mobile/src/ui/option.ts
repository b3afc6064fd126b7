export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SingleSelectProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
