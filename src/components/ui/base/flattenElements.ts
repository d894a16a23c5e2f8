import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';

interface KeyedElement {
  key: string;
  element: ReactElement;
}

/** Lists the elements of `children`, including those inside fragments, with unique keys. */
export function flattenElements(
  children: ReactNode,
  keyPrefix = '',
): KeyedElement[] {
  return Children.toArray(children).flatMap(child => {
    if (!isValidElement<{ children?: ReactNode }>(child)) {
      return [];
    }
    const key = `${keyPrefix}${child.key}`;
    return child.type === Fragment
      ? flattenElements(child.props.children, key)
      : [{ key, element: child }];
  });
}
