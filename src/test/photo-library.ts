import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

const sizes = new Map<string, { width: number; height: number }>();

function newCopy(folder: string, extension: string, size: { width: number; height: number }) {
  const file = new File(Paths.cache, folder, `${sizes.size}.${extension}`);
  file.create({ intermediates: true });
  sizes.set(file.uri, size);
  return file.uri;
}

/** The next time the picker opens it answers as a phone does: copies in the cache, and durations in milliseconds. */
export function willPick(...wanted: Partial<ImagePickerAsset>[]): ImagePickerAsset[] {
  const assets = wanted.map(({ width = 3024, height = 4032, ...asset }) => ({
    type: "image" as const,
    fileName: "IMG_0001.HEIC",
    mimeType: "image/heic",
    duration: null,
    uri: newCopy("ImagePicker", "heic", { width, height }),
    ...{ width, height, ...asset },
  }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  return assets;
}

export const sizeOf = (uri: string) => sizes.get(uri);

/** As the native one, each step changes the context and returns it, and a failure shows only on rendering. */
export function manipulate(uri: string) {
  let size = new File(uri).exists ? sizes.get(uri) : undefined;
  const context = {
    release: jest.fn(),
    resize: (next: { width: number; height: number }) => ((size &&= next), context),
    crop({ originX = 0, originY = 0, width = 0, height = 0 }) {
      size = size && originX + width <= size.width && originY + height <= size.height ? { width, height } : undefined;
      return context;
    },
    async renderAsync() {
      const drawn = size;
      if (!drawn) throw new Error("Could not load the image");
      const saveAsync = async ({ format = "jpeg" }) => ({ ...drawn, uri: newCopy("ImageManipulator", format, drawn) });
      return { ...drawn, saveAsync, release: jest.fn() };
    },
  };
  return context;
}
