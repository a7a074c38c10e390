import { StyleSheet } from "react-native";

import Text from "~/components/Text";
import { splitMentions } from "~/lib/posts";
import { fontFamilies } from "~/theme";

/** Renders a member's `text` as plain text, with mentions of the assistant highlighted. */
export default function PostText({ text, style, children, ...props }) {
  return (
    <Text style={style} {...props}>
      {splitMentions(text).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} color="primary" style={[style, styles.mention]}>
            {part}
          </Text>
        ),
      )}
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  mention: { fontFamily: fontFamilies.semibold },
});
