// Runs in the browser page. It is JavaScript, and injected as text, so that no compiler helper leaks in.

globalThis.pageScripts = (() => {
  const MIN_TARGET_SIZE = 44;
  const MIN_CONTRAST = 4.5;
  const CONTROL_SELECTOR = 'input, textarea, button, a[href], [tabindex="0"]';
  const RAW_TEXT_PATTERN = /^(\w+:)?[a-z]+[A-Z]?\w*(\.\w+)+$|\{\{|\bundefined\b|\bNaN\b|\[object /;

  const POLL_INTERVAL_MS = 50;

  let pendingSqlCount = 0;
  let lastSqlReplyMs = 0;
  let lastMutationMs = 0;
  const unscaledStyles = new Map();

  // The only worker is expo-sqlite's, which answers each message once.
  globalThis.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => {
        pendingSqlCount--;
        lastSqlReplyMs = performance.now();
      });
    }
    postMessage(...args) {
      pendingSqlCount++;
      super.postMessage(...args);
    }
  };
  new MutationObserver(() => (lastMutationMs = performance.now())).observe(document, {
    attributes: true,
    childList: true,
    subtree: true,
  });

  const listElements = (selector) => [...document.body.querySelectorAll(selector)];
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"]');
  const getOwnText = (element) =>
    [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .map((node) => node.textContent)
      .join('')
      .trim();
  const listTextElements = () => listElements(':not(script, style, noscript)').filter(getOwnText);
  const quote = (text) => JSON.stringify(text.slice(0, 50));

  function getAccessibleName(element) {
    const labelId = element.getAttribute('aria-labelledby');
    const label = labelId ? document.getElementById(labelId)?.textContent : null;
    return (element.getAttribute('aria-label') ?? label ?? element.textContent).trim();
  }

  /** The horizontal range in which `element` is visible, or null inside a horizontal scroller. */
  function getClipRange(element) {
    let [left, right] = [0, innerWidth];
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (overflowX === 'auto' && overflowY === 'hidden') return null;
      if (overflowX === 'visible') continue;
      const bounds = parent.getBoundingClientRect();
      [left, right] = [Math.max(left, bounds.left), Math.min(right, bounds.right)];
    }
    return { left, right };
  }

  function findLayoutProblem(element) {
    const isCut =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 8;
    if (isCut && element.clientWidth > 0 && element instanceof HTMLElement) {
      return getComputedStyle(element).overflowX === 'visible' ? 'overflowing' : 'truncated';
    }
    const { left, right } = element.getBoundingClientRect();
    const range = getClipRange(element);
    if (!range || right <= range.left || left >= range.right) return null;
    return left < range.left - 1 || right > range.right + 1 ? 'clipped' : null;
  }

  function listTextProblems(element) {
    const text = getOwnText(element);
    const layoutProblem = findLayoutProblem(element);
    const isRaw = RAW_TEXT_PATTERN.test(text) && !isDomainOrFileName(text);
    return [
      layoutProblem && `${layoutProblem} text ${quote(text)}`,
      isRaw && `raw key or value ${quote(text)}`,
    ];
  }

  const isDomainOrFileName = (text) =>
    /^[a-z\d.-]+\.(example|com|org|net|tr|txt|xml|html|php|liquid)$/.test(text);

  function listControlProblems(element) {
    const name = getAccessibleName(element);
    const { width, height } = element.getBoundingClientRect();
    const hasRole = element.hasAttribute('role') || element.tagName !== 'DIV';
    const isInline = getComputedStyle(element).display === 'inline';
    const isSmall = !isInline && Math.min(width, height) < MIN_TARGET_SIZE - 0.5;
    return [
      !hasRole && `control without a role ${quote(name)}`,
      !name && `control without a name ${quote(element.outerHTML.replace(/ class=".*?"/g, ''))}`,
      isSmall && `touch target under ${MIN_TARGET_SIZE} pt (hitSlop not counted) ${quote(name)}`,
    ];
  }

  /** WCAG exempts the text of a disabled control. */
  function listContrastProblems(textElements) {
    const elements = textElements.filter((element) => !element.closest('[aria-disabled="true"]'));
    return globalThis.measureContrasts(elements).map((contrast, index) => {
      const isWeak = contrast !== null && contrast < MIN_CONTRAST;
      return isWeak && `contrast ${contrast.toFixed(1)} ${quote(getOwnText(elements[index]))}`;
    });
  }

  return {
    listProblems: () =>
      [
        ...listContrastProblems(listTextElements().filter(isShown)),
        ...listTextElements().filter(isShown).flatMap(listTextProblems),
        ...listElements(CONTROL_SELECTOR).filter(isShown).flatMap(listControlProblems),
      ].filter(Boolean),

    /** How much taller the viewport must be for the longest scroller to show all of its content. */
    getHiddenHeight: () =>
      Math.max(
        0,
        ...listElements('div')
          .filter((element) => isShown(element) && getComputedStyle(element).overflowY === 'auto')
          .map((element) => element.scrollHeight - element.clientHeight)
      ),

    /** Scales text as the system's font size setting does, ignoring `maxFontSizeMultiplier`. */
    scaleText(scale) {
      const elements = [...listTextElements(), ...listElements('input, textarea')];
      const sizes = elements
        .filter((element) => element instanceof HTMLElement)
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize, lineHeight };
        });
      for (const { element, fontSize, lineHeight } of sizes) {
        unscaledStyles.set(element, element.style.cssText);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    },

    resetTextScale() {
      for (const [element, cssText] of unscaledStyles) element.style.cssText = cssText;
      unscaledStyles.clear();
    },

    /**
     * Resolves once neither SQLite nor the DOM has been active for `quietMs`. A DOM that keeps
     * changing, as under an animation, counts as stable `animationTimeoutMs` after the last query.
     */
    async waitForStableDom(quietMs, animationTimeoutMs) {
      const startMs = performance.now();
      for (;;) {
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
        await new Promise((resolve) =>
          requestIdleCallback(resolve, { timeout: animationTimeoutMs })
        );
        const sqlQuietMs = performance.now() - Math.max(startMs, lastSqlReplyMs);
        const isDomStable = performance.now() - lastMutationMs >= quietMs;
        if (pendingSqlCount === 0 && sqlQuietMs >= (isDomStable ? quietMs : animationTimeoutMs))
          return;
      }
    },
  };
})();
