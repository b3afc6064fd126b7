import { replaceEqualDeep } from '@tanstack/react-query';

/** Compares by value, for `memo`. The query cache copies every list item whose index changes. */
export function arePropsEqual<Props>(previousProps: Props, nextProps: Props): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
