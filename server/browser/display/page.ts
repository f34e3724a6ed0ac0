export const element = <Kind extends HTMLElement = HTMLElement>(id: string) => document.getElementById(id) as Kind;

/** Shows a picture, or hides its frame. An unchanged address is not loaded again. */
export function showPicture(picture: HTMLImageElement, url: string | null, frame: HTMLElement = picture): void {
  frame.hidden = !url;
  if (!url) picture.removeAttribute("src");
  else if (picture.getAttribute("src") !== url || (picture.complete && !picture.naturalWidth)) picture.src = url;
}
