import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** `2027-03-02` */
  value: string;
  onChange: (date: string) => void;
  testID?: string;
}
