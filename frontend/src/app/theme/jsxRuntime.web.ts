// Metro puts this in the place of NativeWind's JSX runtime, which wraps every View and Text in a
// component of its own. In a browser a class needs none: react-native-web takes it as a style.
import type { ElementType, Key, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, Text, View } from 'react-native';
import { jsx as styledJsx } from 'react-native-css-interop/dist/runtime/jsx-runtime';
import { jsx as plainJsx } from 'react/jsx-runtime';

export { Fragment } from 'react';

const STYLED = new Set<ElementType>([
  KeyboardAvoidingView,
  Pressable,
  Text,
  View,
]);
// react-native-web remembers its work on a style by the object.
const stylesByClass = new Map<string, object>();

export function jsx(
  type: ElementType,
  props: { className?: string; style?: unknown },
  key?: Key
): ReactNode {
  if (!('className' in props)) return plainJsx(type, props, key);
  if (!STYLED.has(type)) return styledJsx(type as never, props, key);
  const { className = '', ...rest } = props;
  if (className) {
    const classes = stylesByClass.get(className) ?? {
      $$css: true,
      [className]: className,
    };
    stylesByClass.set(className, classes);
    rest.style = rest.style ? [classes, rest.style] : classes;
  }
  return plainJsx(type, rest, key);
}

export { jsx as jsxs };
