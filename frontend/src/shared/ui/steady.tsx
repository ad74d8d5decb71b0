import {
  memo,
  useInsertionEffect,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';

type Handler = (...values: unknown[]) => unknown;

/**
 * Like `memo`, but a new `on…` function is no reason to redraw: the control calls the newest one.
 * A screen's handlers change with every save, and would redraw all its buttons and fields.
 */
export function steady<Props extends object>(
  Control: ComponentType<Props>
): (props: Props) => ReactElement {
  const Drawn: ComponentType<Props> = memo(Control);
  return function Steady(props) {
    'use no memo';
    const newest = useRef<Record<string, unknown>>({});
    const [relays] = useState<Record<string, Handler>>({});
    const passed = { ...props } as Record<string, unknown>;
    for (const name in passed) {
      if (name.startsWith('on') && typeof passed[name] === 'function')
        passed[name] = relays[name] ??= (...values) =>
          (newest.current[name] as Handler | undefined)?.(...values);
    }
    useInsertionEffect(() => {
      newest.current = props as Record<string, unknown>;
    });
    return <Drawn {...(passed as Props)} />;
  };
}
