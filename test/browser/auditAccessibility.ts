/**
 * Runs in the page, so it refers to nothing outside itself. Returns one line for each tap target under 56 pt, control
 * without a role or label, text under 15 pt or 4.5:1 contrast, and element that overflows horizontally.
 */
export function auditAccessibility(): string[] {
  type Color = [red: number, green: number, blue: number, alpha: number];

  const MIN_TARGET_SIZE = 56;
  const MIN_FONT_SIZE = 15;
  const MIN_CONTRAST = 4.5;
  const TOLERANCE = 0.5;
  const CONTROL_SELECTOR =
    'input, textarea, [tabindex="0"], [role=button], [role=radio], [role=checkbox], [role=switch], [role=slider]';

  function parseColor(cssColor: string): Color {
    const [red, green, blue, alpha = 1] = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
    return [red, green, blue, alpha];
  }

  function blendColors(top: Color, bottom: Color): Color {
    const blendChannel = (index: number) => top[index] * top[3] + bottom[index] * (1 - top[3]);
    return [blendChannel(0), blendChannel(1), blendChannel(2), 1];
  }

  /** One colour, or each stop of a gradient. */
  function getBackgrounds(element: Element | null): Color[] {
    if (element === null) return [[255, 255, 255, 1]];
    const style = getComputedStyle(element);
    const gradientStops = style.backgroundImage.match(/rgba?\([^)]+\)/g);
    if (gradientStops) return gradientStops.map(parseColor);
    return getBackgrounds(element.parentElement).map((bottom) =>
      blendColors(parseColor(style.backgroundColor), bottom),
    );
  }

  function computeLuminance(color: Color): number {
    const [red, green, blue] = color
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function computeContrast(foreground: Color, background: Color): number {
    const luminances = [blendColors(foreground, background), background].map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  function isInHorizontalScroller(element: Element | null): boolean {
    if (element === null) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    return (overflowX === 'auto' && overflowY === 'hidden') || isInHorizontalScroller(element.parentElement);
  }

  function auditControl(element: Element): string[] {
    const { width, height } = element.getBoundingClientRect();
    const problems = [];
    if (Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE) problems.push(`target is ${width} × ${height}`);
    if (!element.matches('input, textarea, [role]')) problems.push('control has no role');
    if (!element.getAttribute('aria-label')) problems.push('control has no label');
    return problems;
  }

  function auditText(element: Element): string[] {
    const style = getComputedStyle(element);
    const isIconGlyph = style.fontFamily.includes('FontAwesome');
    const isInDrawing = element.closest('svg') !== null && element.closest('[aria-hidden="true"]') !== null;
    if (isIconGlyph || isInDrawing) return [];

    const color = parseColor(element instanceof SVGElement ? style.fill : style.color);
    const contrast = Math.min(...getBackgrounds(element).map((background) => computeContrast(color, background)));
    const problems = [];
    if (contrast < MIN_CONTRAST) problems.push(`contrast is ${contrast.toFixed(2)}`);
    if (parseFloat(style.fontSize) < MIN_FONT_SIZE) problems.push(`font size is ${style.fontSize}`);
    if (element instanceof HTMLElement && element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0) {
      problems.push('text is clipped');
    }
    return problems;
  }

  function auditElement(element: Element): string[] {
    const isControl = element.matches(CONTROL_SELECTOR);
    const hasText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
    if (!(isControl || hasText) || !element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) {
      return [];
    }

    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -TOLERANCE || right > innerWidth + TOLERANCE;
    const name = element.getAttribute('aria-label') ?? element.textContent?.slice(0, 40);
    return [
      ...(isControl ? auditControl(element) : []),
      ...(hasText ? auditText(element) : []),
      ...(isOutside && !isInHorizontalScroller(element) ? ['overflows horizontally'] : []),
    ].map((problem) => `"${name}": ${problem}`);
  }

  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  return [...root.querySelectorAll('*')].flatMap(auditElement);
}
