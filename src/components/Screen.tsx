import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isOnline } from "@/services/connection";
import { color, fills, size, space } from "@/theme/tokens";
import { dockClearance } from "./Dock";
import { ReportFooter } from "./footer-height";
import { Header, type HeaderProps } from "./Header";
import { Backdrop, Column } from "./Layout";
import { useSurroundings } from "./screen-context";
import { EmptyState, Loading, StaleNotice, Unanswered, type EmptyStateProps, type Readable } from "./States";
import { useKeyboardShown } from "./use-keyboard-shown";

interface FrameProps {
  /** The main action. It stays in view, above the dock and the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  testID?: string;
}

type Scrolling = Pick<ScrollViewProps, "refreshControl" | "keyboardShouldPersistTaps" | "keyboardDismissMode"> & {
  style?: ViewStyle;
  contentContainerStyle: ViewStyle;
};

function Frame({
  footer,
  onRefresh,
  testID,
  children,
}: FrameProps & { children: (scrolling: Scrolling) => ReactNode }) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { docked } = useSurroundings();
  const typing = useKeyboardShown();
  const [footerHeight, setFooterHeight] = useState(0);
  const [refreshing, setRefreshing] = useState(false);

  const paddingHorizontal = Math.max(space.gutter, (width - size.readable) / 2);
  const covered = typing ? 0 : docked ? dockClearance(insets.bottom) : insets.bottom;

  // With the keyboard up the footer takes its own room, so that it never covers the field being typed in.
  const underneath = footer && !typing ? footerHeight + space.xs : covered + space.xl;

  function pull() {
    if (!onRefresh || !isOnline()) return;
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  }

  return (
    <Backdrop role="main" testID={testID} style={{ paddingTop: insets.top }}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {children({
            // A browser brings a focused field out from under the footer and the dock.
            style: Platform.OS === "web" ? ({ scrollPaddingBottom: underneath } as ViewStyle) : undefined,
            keyboardShouldPersistTaps: "handled",
            keyboardDismissMode: Platform.OS === "ios" ? "interactive" : "none",
            refreshControl:
              onRefresh && Platform.OS !== "web" ? (
                <RefreshControl refreshing={refreshing} onRefresh={pull} tintColor={color.textTertiary} />
              ) : undefined,
            contentContainerStyle: {
              paddingHorizontal,
              paddingTop: space.lg,
              paddingBottom: underneath,
            },
          })}
          {!!footer && (
            <Column
              gap="sm"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[
                styles.footer,
                !typing && styles.floating,
                { paddingHorizontal, paddingBottom: covered + space.md },
              ]}
            >
              {footer}
              <ReportFooter height={footerHeight} />
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

export interface ScreenProps extends HeaderProps, FrameProps {
  children?: ReactNode;
  /** Centres the header and a short body, as on the sign-in card. */
  centered?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({ footer, onRefresh, testID, centered, scrollRef, children, ...header }: ScreenProps) {
  return (
    <Frame {...{ footer, onRefresh, testID }}>
      {({ contentContainerStyle, ...scrolling }) => (
        <ScrollView
          ref={scrollRef}
          {...scrolling}
          contentContainerStyle={[contentContainerStyle, styles.content, centered && styles.centered]}
        >
          <Header {...header} />
          {children}
        </ScrollView>
      )}
    </Frame>
  );
}

interface ListScreenProps<Item>
  extends
    HeaderProps,
    FrameProps,
    Pick<FlashListProps<Item>, "renderItem" | "keyExtractor" | "extraData" | "getItemType"> {
  /** Gives the four states, pull to refresh and, from `useList`, further pages. */
  query: Readable<unknown> & { loadMore?: () => void; isFetchingNextPage?: boolean };
  items: readonly Item[];
  empty: EmptyStateProps;
  /** Between the header and the list: a search field, a track, figures. */
  children?: ReactNode;
  /** After the last item. */
  after?: ReactElement;
}

const Gap = () => <View style={styles.gap} />;

/** A screen whose body is a long list. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { query, items, empty, children, after, footer, onRefresh = query.refetch, testID, ...rest } = props;
  const { renderItem, keyExtractor, extraData, getItemType, ...header } = rest;
  return (
    <Frame {...{ footer, onRefresh, testID }}>
      {(scrolling) => (
        <FlashList
          {...scrolling}
          {...{ renderItem, keyExtractor, extraData, getItemType }}
          data={items}
          // New rows arrive at the top, and must push the others down to be seen.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={query.loadMore}
          onEndReachedThreshold={1}
          ItemSeparatorComponent={Gap}
          ListHeaderComponent={
            <Column gap="cardGap" style={styles.listHeader}>
              <Header {...header} />
              <StaleNotice query={query} />
              {children}
            </Column>
          }
          ListEmptyComponent={query.data === undefined ? <Unanswered query={query} /> : <EmptyState {...empty} />}
          ListFooterComponent={query.isFetchingNextPage ? <Loading /> : after}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.cardGap },
  centered: { justifyContent: "center" },
  footer: { paddingTop: space.sm },
  floating: { ...fills.fade, position: "absolute", left: 0, right: 0, bottom: 0, paddingTop: space.xl },
  gap: { height: space.cardGap },
  listHeader: { paddingBottom: space.cardGap },
});
