import { View } from "react-native";

import BottomSheet from "~/components/BottomSheet";
import RadioRow from "~/components/RadioRow";

/** Picks one of `options`, which are `{ value, title, subtitle }`. */
export default function OptionSheet({
  title,
  options,
  value,
  onChange,
  onClose,
}) {
  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <BottomSheet title={title} onDismiss={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => (
          <RadioRow
            key={option.value}
            testID="movies-option"
            title={option.title}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            hasDivider={index > 0}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
