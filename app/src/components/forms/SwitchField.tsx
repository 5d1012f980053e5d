import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { RowContentProps } from '../ListRow';
import { SwitchRow } from '../Switch';

interface SwitchFieldProps<Values extends FieldValues> extends RowContentProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  disabled?: boolean;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: SwitchFieldProps<Values>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
