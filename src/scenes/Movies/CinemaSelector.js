import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";

import OptionSheet from "./OptionSheet";

export default function CinemaSelector({ cinemas, cinema, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const pickerProps = cinemas.length > 1 && {
    accessibilityHint: t("movies.changeCinemaHint"),
    trailing: <Icon name="chevron-down" color="secondaryText" />,
    onPress: () => setIsOpen(true),
  };

  return (
    <Card isList style={styles.card}>
      <ListRow
        testID="movies-cinema"
        icon="movie-open-outline"
        title={cinema.name}
        subtitle={cinema.address}
        {...pickerProps}
      />
      {isOpen && (
        <OptionSheet
          title={t("movies.chooseCinema")}
          options={cinemas.map(({ url, name, address }) => ({
            value: url,
            title: name,
            subtitle: address,
          }))}
          value={cinema.url}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
