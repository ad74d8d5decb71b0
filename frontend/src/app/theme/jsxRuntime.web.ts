// Metro puts this in the place of NativeWind's JSX runtime, which wraps every View and Text in a
// component of its own. In a browser a class needs none: react-native-web takes it as a style.
import type { ElementType, Key, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, Text, View } from 'react-native';
import { jsx as styledJsx } from 'react-native-css-interop/dist/runtime/jsx-runtime';
import { jsx as plainJsx } from 'react/jsx-runtime';

export { Fragment } from 'react';

interface Props {
  className?: string;
  style?: unknown;
}

const STYLED = new Set<ElementType>([KeyboardAvoidingView, Pressable, Text]);
// react-native-web remembers its work on a style by the object.
const stylesByClass = new Map<string, object>();

function withClassAsStyle({ className = '', ...rest }: Props): Props {
  if (!className) return rest;
  const classes = stylesByClass.get(className) ?? {
    $$css: true,
    [className]: className,
  };
  stylesByClass.set(className, classes);
  rest.style = rest.style ? [classes, rest.style] : classes;
  return rest;
}

/** Most Views only lay their children out, and need none of a View's hooks. */
function ClassedView(props: Props): ReactNode {
  'use no memo';
  for (const name in props)
    if (name !== 'className' && name !== 'children')
      return plainJsx(View, withClassAsStyle(props));
  return plainJsx('div', {
    ...props,
    className: `view ${props.className ?? ''}`,
  });
}

export function jsx(type: ElementType, props: Props, key?: Key): ReactNode {
  if (!('className' in props)) return plainJsx(type, props, key);
  if (type === View) return plainJsx(ClassedView, props, key);
  if (STYLED.has(type)) return plainJsx(type, withClassAsStyle(props), key);
  return styledJsx(type as never, props, key);
}

export { jsx as jsxs };
