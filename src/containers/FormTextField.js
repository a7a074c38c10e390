import { useController } from "react-hook-form";

import TextField from "~/components/TextField";

/** A TextField bound to the react-hook-form field `name`. Its rules return the error text. */
export default function FormTextField({ control, name, rules, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={error?.message}
      {...props}
    />
  );
}
