import Icon from "./Icon";
import ListRow from "./ListRow";

/** One option of a `radiogroup`. Other props go to ListRow. */
export default function RadioRow({ isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          size={24}
          color={isSelected ? "primary" : "control"}
        />
      }
      {...props}
    />
  );
}
