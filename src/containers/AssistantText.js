import { StyleSheet, View } from "react-native";

import { openUrl } from "~/adapters/systemActions";
import Text from "~/components/Text";
import { spacing } from "~/theme";

// Sentence punctuation after a link is not part of it.
const LINK_PATTERN = /(https:\/\/\S*[^\s.,;:)])/;

function Paragraph({ text }) {
  return (
    <Text>
      {text.split(LINK_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            color="primary"
            onPress={() => openUrl(part)}
            style={styles.link}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

/** An answer of the assistant: a line per topic, then a line with the source and the disclaimer. */
export default function AssistantText({ text }) {
  const lines = text.split("\n").filter(Boolean);
  const footer = lines.length > 1 ? lines.pop() : null;

  return (
    <View style={styles.answer}>
      {lines.map((line, index) => (
        <Paragraph key={index} text={line} />
      ))}
      {footer && (
        <Text variant="caption" color="secondaryText">
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.small },
  link: { textDecorationLine: "underline" },
});
