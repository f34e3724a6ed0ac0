/** A phone build needs nothing here: it carries its own files, and reads its name from the app config. */
export function preparePlatform(): void {}
