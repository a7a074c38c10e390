import { useTranslation } from "react-i18next";

import i18n from "~/i18n";
import { showErrorToast } from "~/network/errorMessages";

import FormTextField from "./FormTextField";

const LENGTH_LIMITS = { min: 2, max: 30 };

function describeNameError(code) {
  return i18n.t(
    [`auth.name.errors.${code}`, "auth.name.errors.length"],
    LENGTH_LIMITS,
  );
}

function validateLength(name) {
  // Code points after the server's normalization.
  const { length } = [...name.normalize("NFC").trim().replace(/\s+/g, " ")];
  const isValid = length >= LENGTH_LIMITS.min && length <= LENGTH_LIMITS.max;
  return isValid || describeNameError("length");
}

/** Shows a refused name beside the field, and any other failure as a toast. */
export function showProfileError(error, setError) {
  const code = error.fields?.displayName?.[0];
  if (code) {
    setError(
      "displayName",
      { message: describeNameError(code) },
      { shouldFocus: true },
    );
  } else {
    showErrorToast(error);
  }
}

export default function DisplayNameField(props) {
  const { t } = useTranslation();

  return (
    <FormTextField
      testID="display-name"
      name="displayName"
      rules={{ validate: validateLength }}
      label={t("auth.name.label")}
      helperText={t("auth.name.hint")}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
