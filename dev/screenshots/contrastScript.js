// Runs in the browser page, like pageScripts.js, which calls it.

/** Measures the WCAG 2 contrast of each element's text against the fills that are drawn under it. */
globalThis.measureContrasts = (elements) => {
  function parseColor(text) {
    const [red, green, blue, alpha = 1] = text.match(/[\d.]+/g).map(Number);
    return { channels: [red, green, blue], alpha };
  }

  const blendColor = (below, { channels, alpha }) =>
    channels.map((channel, index) => channel * alpha + below[index] * (1 - alpha));

  function getLuminance(channels) {
    const [red, green, blue] = channels.map((channel) => {
      const ratio = channel / 255;
      return ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  /** Null for text outside the viewport. */
  function measureContrast(element) {
    const { left, top, width, height } = element.getBoundingClientRect();
    const layers = document.elementsFromPoint(left + width / 2, top + height / 2);
    if (!layers.includes(element)) return null;
    const fill = layers
      .slice(layers.indexOf(element))
      .map((layer) => parseColor(getComputedStyle(layer).backgroundColor))
      .reduceRight(blendColor, [255, 255, 255]);
    const style = getComputedStyle(element);
    const text = blendColor(
      fill,
      parseColor(element instanceof SVGElement ? style.fill : style.color)
    );
    const luminances = [fill, text].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  // `elementsFromPoint` skips the layers that ignore touches, such as the brand field.
  const override = document.head.appendChild(document.createElement('style'));
  override.textContent = ':root:not(#_) * { pointer-events: auto !important }';
  const contrasts = elements.map(measureContrast);
  override.remove();
  return contrasts;
};
