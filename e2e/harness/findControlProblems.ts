/**
 * Describes each visible control that lacks a role, a label or a target of `minSize` points.
 * It runs in the page, so it cannot refer to anything outside its body.
 */
export function findControlProblems(minSize: number): string[] {
  const roles = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'menuitem', 'slider'];
  const roleSelector = [
    'button, a[href], input, textarea, select',
    ...[...roles, 'combobox', 'option', 'searchbox'].map((role) => `[role="${role}"]`),
  ].join();

  /** False for a control that is hidden, off screen or under a sheet. */
  function isReachable(element: HTMLElement): boolean {
    const { x, y, width, height } = element.getBoundingClientRect();
    const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
    return element.contains(topElement) && !element.closest('[aria-hidden="true"]');
  }

  function getLabel(element: HTMLElement): string {
    const labelElement = document.getElementById(element.getAttribute('aria-labelledby') ?? '');
    const text = element.matches('input, textarea') ? '' : element.innerText;
    // Icon glyphs are private-use characters.
    return (element.ariaLabel ?? labelElement?.innerText ?? text).replace(/\p{Co}/gu, '').trim();
  }

  function getProblems(element: HTMLElement): string[] {
    const label = getLabel(element);
    // Offset sizes ignore transforms, such as the scale of a pressed control.
    const { offsetWidth: width, offsetHeight: height } = element;
    const isLinkInText = getComputedStyle(element).display === 'inline';
    const problems = [
      !element.matches(roleSelector) && 'has no role',
      !label && 'has no label',
      !isLinkInText && Math.min(width, height) < minSize && `is ${width}x${height}`,
    ];
    const { x, y } = element.getBoundingClientRect();
    const name = `${element.role ?? element.localName} "${label.slice(0, 40)}"`;
    return problems
      .filter(Boolean)
      .map((problem) => `${name} at ${Math.round(x)},${Math.round(y)} ${problem}`);
  }

  return [...document.querySelectorAll<HTMLElement>(`${roleSelector}, [tabindex="0"]`)]
    .filter(isReachable)
    .flatMap(getProblems);
}
