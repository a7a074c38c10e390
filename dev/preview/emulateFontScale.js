// react-native-web ignores the system's text size, `maxFontSizeMultiplier`, `allowFontScaling` and
// `adjustsFontSizeToFit`. This module applies them to the rendered page as a phone does.
import { Dimensions } from "react-native";

const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input, textarea";
const SCALED_TEXT_RULE = `[data-scaled] {
  font-size: calc(var(--font-size) * var(--scale)) !important;
  line-height: calc(var(--line-height) * var(--scale)) !important;
}`;

/** Returns prop `name` of the nearest component that sets it: no DOM attribute holds it. */
function findProp(element, name) {
  const key = Object.keys(element).find((item) =>
    item.startsWith("__reactFiber"),
  );
  let fiber = element[key];
  while (fiber && fiber.memoizedProps?.[name] === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps[name];
}

function computeScale(element, fontScale) {
  if (findProp(element, "allowFontScaling") === false) {
    return 1;
  }
  const maxScale = findProp(element, "maxFontSizeMultiplier") || Infinity;
  return Math.min(fontScale, maxScale);
}

function isWiderThanBox(element) {
  const range = new Range();
  range.selectNodeContents(element);
  return (
    range.getBoundingClientRect().width > element.getBoundingClientRect().width
  );
}

function shrinkToFit(element, initialScale) {
  let scale = initialScale;
  while (isWiderThanBox(element) && scale > 0.5) {
    scale -= 0.05;
    element.style.setProperty("--scale", scale);
  }
}

function scaleText(fontScale) {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  elements.forEach((element) => element.removeAttribute("data-scaled"));
  const texts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = computeScale(element, fontScale);
    return { element, fontSize, lineHeight, scale };
  });

  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.style.setProperty("--font-size", fontSize);
    element.style.setProperty("--line-height", lineHeight);
    element.style.setProperty("--scale", scale);
    element.setAttribute("data-scaled", "");
  }
  for (const { element, scale } of texts) {
    if (findProp(element, "adjustsFontSizeToFit")) {
      shrinkToFit(element, scale);
    }
  }
}

/** Call it before the first render. `fontScale` is 2 for a text size of 200%. */
export default function emulateFontScale(fontScale) {
  const reportFontScale = () =>
    Object.assign(Dimensions.get("window"), { fontScale });
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);

  document.head.appendChild(document.createElement("style")).textContent =
    SCALED_TEXT_RULE;
  new MutationObserver(() => scaleText(fontScale)).observe(document.body, {
    // A selected control changes its font.
    attributeFilter: ["aria-selected"],
    childList: true,
    subtree: true,
  });
}
