import { useTranslation } from "react-i18next";

import SegmentedControl from "~/components/SegmentedControl";
import { LANGUAGE_NAMES } from "~/i18n";
import { setLanguage } from "~/stores/preferences";

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

export default function LanguageSelector() {
  const { i18n } = useTranslation();

  return (
    <SegmentedControl
      testID="language"
      options={OPTIONS}
      value={i18n.language}
      onChange={setLanguage}
    />
  );
}
