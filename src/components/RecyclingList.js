import { FlashList, useFlashListContext } from "@shopify/flash-list";
import { View } from "react-native";

function Cell({ index, onLayout, ...props }) {
  const { getRef } = useFlashListContext();

  // FlashList throws on the layout event of a row that has left its data in the meantime.
  function handleLayout(event) {
    if (getRef()?.getLayout(index)) {
      onLayout(event);
    }
  }

  return <View onLayout={handleLayout} {...props} />;
}

/** A FlashList whose `data` can shrink at any time. */
export default function RecyclingList(props) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
