import { useRoute } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "~/adapters";
import { openUrl, shareText } from "~/adapters/systemActions";
import Button from "~/components/Button";
import EmptyMessage from "~/components/EmptyMessage";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import useBackHandler from "~/hooks/useBackHandler";
import useBottomInset from "~/hooks/useBottomInset";

import LoadProgress from "./LoadProgress";

function ArticleTitle({ title, url }) {
  const host = new URL(url).hostname.replace(/^www\./, "");
  const textProps = {
    color: "onHeader",
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  };

  return (
    <>
      <Text role="heading" variant="rowTitle" {...textProps}>
        {title}
      </Text>
      <Text variant="caption" {...textProps}>
        {host}
      </Text>
    </>
  );
}

export default function Article() {
  const { t } = useTranslation();
  const { url, title } = useRoute().params;
  const { WebView } = getAdapters();
  const paddingBottom = useBottomInset();
  const webViewRef = useRef(null);
  const firstPage = { url, canGoBack: false };
  const [page, setPage] = useState(firstPage);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useBackHandler(page.canGoBack ? () => webViewRef.current.goBack() : null);

  function handleError() {
    setHasFailed(true);
    setPage(firstPage);
    setProgress(0);
  }

  const browserAction = {
    icon: "open-in-new",
    label: t("news.article.openInBrowser"),
    onPress: () => openUrl(url),
  };

  return (
    <Screen
      testID="article-screen"
      title={<ArticleTitle title={title} url={page.url || url} />}
      actions={
        <>
          <IconButton
            testID="article-share"
            icon="share-variant-outline"
            label={t("common.share")}
            color="onHeader"
            onPress={() => shareText(`${title}\n${url}`)}
          />
          <IconButton
            testID="article-open"
            color="onHeader"
            {...browserAction}
          />
        </>
      }
    >
      {hasFailed ? (
        <ScrollContent>
          <EmptyMessage
            testID="article-failure"
            icon="cloud-off-outline"
            title={t("news.article.failed")}
            text={t("news.article.failedText")}
            action={{
              testID: "article-retry",
              icon: "refresh",
              label: t("common.retry"),
              onPress: () => setHasFailed(false),
            }}
          >
            <Button mode="text" {...browserAction} />
          </EmptyMessage>
        </ScrollContent>
      ) : (
        <View style={[styles.page, { paddingBottom }]}>
          <WebView
            ref={webViewRef}
            url={url}
            onProgress={setProgress}
            onNavigate={setPage}
            onError={handleError}
          />
          {progress < 1 && <LoadProgress progress={progress} />}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
