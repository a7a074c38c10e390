import Text from "./Text";

export default function CharacterCounter({ count, limit, ...props }) {
  const isOverLimit = count > limit;

  return (
    <Text
      variant={isOverLimit ? "captionStrong" : "caption"}
      color={isOverLimit ? "error" : "secondaryText"}
      {...props}
    >
      {count}/{limit}
    </Text>
  );
}
