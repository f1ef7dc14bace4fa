import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import Field from './Field';
import TextBox, { type TextBoxProps } from './TextBox';

interface Props<Values extends FieldValues> extends TextBoxProps {
  control: Control<Values>;
  name: Path<Values>;
  hint?: string;
}

/** A labelled text field bound to a form. */
export default function FormText<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, hint, ...box } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={box.label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        {...box}
        value={field.value}
        onChangeText={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
