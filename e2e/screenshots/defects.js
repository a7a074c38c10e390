// Each function runs in the page, so none can use a value from this module's scope.
// Maps are skipped: their edges cut markers, and each pin has an equivalent row in a list.

/** Finds translation keys, placeholders and missing values in text and accessible names. */
function findRawText(subjects) {
  const pattern = new RegExp(
    `\\b(${subjects.join("|")})\\.(?!cl\\b)[a-z]\\w+|{{|\\b(undefined|null|NaN)\\b|\\[object `,
  );
  const labels = [...document.querySelectorAll("[aria-label]")].map(
    (element) => element.ariaLabel,
  );
  return [...document.body.innerText.split("\n"), ...labels]
    .filter((text) => pattern.test(text))
    .map((text) => `raw text: "${text}"`);
}

/** Finds text that is truncated, leaves a visible container, or breaks inside a word. */
function findClippedText() {
  const TOLERANCE = 1.5;
  // Text clamped at this many lines or more is an excerpt by design.
  const MIN_EXCERPT_LINE_COUNT = 3;
  const WORD_PATTERN = /(?<![\p{L}\d])[\p{L}\d]{2,16}(?![\p{L}\d])/gu;

  function isTruncated(element) {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    if (Number(webkitLineClamp) < MIN_EXCERPT_LINE_COUNT) {
      return element.scrollHeight > element.clientHeight + TOLERANCE * 3;
    }
    const range = new Range();
    range.selectNodeContents(element);
    const excessWidth =
      range.getBoundingClientRect().width -
      element.getBoundingClientRect().width;
    return textOverflow === "ellipsis" && excessWidth > 0.1;
  }

  function overflowsContainer(element) {
    const box = element.getBoundingClientRect();
    let isInScrollView = false;
    for (let node = element.parentElement; node; node = node.parentElement) {
      const { backgroundColor, overflowX, overflowY } = getComputedStyle(node);
      if (overflowX === "auto") {
        return false;
      }
      isInScrollView ||= overflowY === "auto";
      const bounds = node.getBoundingClientRect();
      const overflow = Math.max(
        bounds.left - box.left,
        box.right - bounds.right,
        isInScrollView ? 0 : box.bottom - bounds.bottom,
      );
      const hasEdges =
        overflowX === "hidden" || backgroundColor !== "rgba(0, 0, 0, 0)";
      if (hasEdges && bounds.width > 0 && overflow > TOLERANCE) {
        return true;
      }
    }
    return false;
  }

  function hasBrokenWord(element) {
    const textNodes = [...element.childNodes].filter((node) => node.data);
    return textNodes.some((node) =>
      [...node.data.matchAll(WORD_PATTERN)].some((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = [...range.getClientRects()].map(({ top }) => top);
        return new Set(lineTops).size > 1;
      }),
    );
  }

  const checks = {
    "truncated text": isTruncated,
    "overflowing text": overflowsContainer,
    "broken word": hasBrokenWord,
  };
  return [...document.querySelectorAll("[dir=auto]:not(input, textarea)")]
    .filter(
      (element) => !element.closest("[aria-hidden=true], [data-testid=map]"),
    )
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .flatMap((element) =>
      Object.entries(checks)
        .filter(([, check]) => check(element))
        .map(([name]) => `${name}: "${element.textContent.slice(0, 60)}"`),
    );
}

/** Finds controls without a role or an accessible name, or smaller than a touch target. */
function findFaultyControls() {
  const MIN_TOUCH_SIZE = 44;
  const SELECTOR = "button, input, textarea, [tabindex='0']";

  function listFaults(element) {
    const { width, height } = element.getBoundingClientRect();
    const name = element.ariaLabel || element.innerText.match(/[\p{L}\d].*/u);
    const isField = element.matches("input, textarea");
    // An inline link takes the size of its text, and a field that of its frame.
    const isSizedByParent = isField || element.matches("[dir=auto] *");
    const isSmall = Math.round(Math.min(width, height)) < MIN_TOUCH_SIZE;
    return [
      !element.role && !isField && "control without a role",
      !name && "control without a name",
      isSmall &&
        !isSizedByParent &&
        `touch target of ${Math.round(width)}x${Math.round(height)}`,
    ]
      .filter(Boolean)
      .map((fault) => `${fault}: "${element.dataset.testid ?? name}"`);
  }

  return [...document.querySelectorAll(SELECTOR)]
    .filter(
      (element) => !element.closest("[aria-hidden=true], [data-testid=map]"),
    )
    .filter((element) => element.checkVisibility())
    .filter((element) => element.offsetWidth > 0)
    .flatMap(listFaults);
}

module.exports = { findClippedText, findFaultyControls, findRawText };
