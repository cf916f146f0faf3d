import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { NumberStepper, type NumberStepperProps } from './NumberStepper';

type Props<Input extends FieldValues, Output> = Omit<NumberStepperProps, 'value' | 'onChange' | 'errorMessage'> & {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
};

/** A `NumberStepper` bound to a react-hook-form field. */
export function FormNumberStepper<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return <NumberStepper ref={ref} value={value} onChange={onChange} errorMessage={error?.message} {...props} />;
}
