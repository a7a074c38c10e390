import { StyleSheet } from "react-native";

import { openUrl } from "~/adapters/systemActions";
import Text from "~/components/Text";
import { spacing } from "~/theme";

// Sentence punctuation after a link is not part of it.
const LINK_PATTERN = /(https:\/\/\S*[^\s.,;:)])/;

/** An answer of the assistant, whose last line names the source and holds the disclaimer. */
export default function AssistantText({ text }) {
  const lines = text.split("\n");
  const footer = lines.length > 1 ? lines.pop() : null;
  const parts = lines.join("\n").trim().split(LINK_PATTERN);

  return (
    <>
      <Text style={styles.answer}>
        {parts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text
              key={index}
              role="link"
              color="primary"
              onPress={() => openUrl(part)}
              style={[styles.answer, styles.link]}
            >
              {part}
            </Text>
          ),
        )}
      </Text>
      {footer && (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { fontSize: 14, lineHeight: 20 },
  link: { textDecorationLine: "underline" },
  footer: { marginTop: spacing.tiny },
});
