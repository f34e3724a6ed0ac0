import type { MediaItem } from "@memorial/domain";
import { StyleSheet, useWindowDimensions, View, type ScrollView } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { Icon, useLargeText } from "@/components";
import { color, radius, size, space } from "@/theme/tokens";
import { ItemTile, UploadTile } from "./Tiles";
import type { Upload } from "./upload-store";

interface MediaGridProps {
  items: readonly MediaItem[];
  uploads: readonly Upload[];
  faultyId?: string | null;
  onOpen: (item: MediaItem) => void;
  /** Left out, the tiles can't be dragged. */
  onArrange?: (items: MediaItem[]) => void;
  scrollRef?: AnimatedRef<ScrollView>;
}

type Tile = MediaItem | Upload;
const isItem = (tile: Tile): tile is MediaItem => "thumbnailUrl" in tile;

export function MediaGrid({ items, uploads, faultyId, onOpen, onArrange, scrollRef }: MediaGridProps) {
  const { width } = useWindowDimensions();
  const columns = (width < size.readable ? 3 : 5) - (useLargeText() ? 1 : 0);
  // Uploads finish in any order. Each holds its place meanwhile, so that nothing jumps.
  const tiles: Tile[] = [...items];
  for (const upload of uploads.filter(({ state }) => state !== "refused")) {
    tiles.splice(tiles.findLastIndex((tile) => tile.order <= upload.order) + 1, 0, upload);
  }
  const draggable = onArrange !== undefined && tiles.length === items.length && items.length > 1;

  return (
    <Sortable.Grid
      data={tiles}
      columns={columns}
      rowGap={space.sm}
      columnGap={space.sm}
      // With a handle, a finger anywhere else still scrolls.
      customHandle
      dragActivationDelay={0}
      sortEnabled={draggable}
      scrollableRef={scrollRef}
      itemEntering={null}
      itemExiting={null}
      onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onArrange?.(data.filter(isItem))}
      renderItem={({ item: tile, index }) =>
        isItem(tile) ? (
          <View>
            <ItemTile item={tile} place={index + 1} atFault={tile.id === faultyId} onPress={() => onOpen(tile)} />
            {draggable && (
              <View aria-hidden testID="drag-handle" style={styles.corner}>
                <Sortable.Handle style={styles.handle}>
                  <View style={styles.grip}>
                    <Icon name="move-outline" size={18} />
                  </View>
                </Sortable.Handle>
              </View>
            )}
          </View>
        ) : (
          <UploadTile upload={tile} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", top: 0, right: 0 },
  handle: { width: size.touch, height: size.touch, alignItems: "flex-end", padding: 6 },
  grip: { padding: 5, borderRadius: radius.pill, backgroundColor: color.selected },
});
