/** Conveniences alone: copying, the iPhone's map, and a calm second tap. The page is whole without them. */
export const SCRIPT = `
const said = document.getElementById("said");
let clearing;
function say(words) {
  said.textContent = words;
  clearTimeout(clearing);
  clearing = setTimeout(() => (said.textContent = ""), 4000);
}

// A chat app's browser may lack navigator.clipboard, or refuse it.
function copyBySelecting(button) {
  const holder = document.createElement("span");
  holder.textContent = button.dataset.copy;
  button.after(holder);
  getSelection().selectAllChildren(holder);
  const copied = document.execCommand("copy");
  holder.remove();
  return copied;
}

for (const button of document.querySelectorAll("[data-copy]")) {
  button.hidden = false;
  button.onclick = async () => {
    let copied = true;
    try {
      await navigator.clipboard.writeText(button.dataset.copy);
    } catch (refused) {
      copied = copyBySelecting(button);
    }
    say(copied ? "복사했습니다: " + button.dataset.copy : "복사하지 못했습니다. 글자를 길게 눌러 복사해 주세요.");
  };
}

const map = document.getElementById("map");
if (map && /iPhone|iPad|Macintosh/.test(navigator.userAgent)) map.href = map.href.replace("geo:0,0", "maps://");

const form = document.getElementById("write");
if (form) {
  form.onsubmit = () => {
    const button = form.querySelector(".primary");
    button.disabled = true;
    setTimeout(() => (button.disabled = false), 4000);
  };
}
`;
