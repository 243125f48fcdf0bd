/**
 * After a touch ends, a browser clicks whatever is then under the finger, such as a sheet that a
 * tap gesture has just opened. On a device a view gets only the touches that began on it.
 */
export function ignoreRetargetedClicks(): void {
  let pointerDownPath: (EventTarget | null)[] = [];

  function recordPointerDown(event: PointerEvent): void {
    pointerDownPath = event.composedPath();
  }

  function stopRetargetedEvent(event: MouseEvent): void {
    // `detail` is 0 for a click from the keyboard or a script, which has no pointer.
    if (event.detail === 0 || pointerDownPath.includes(event.target)) return;
    event.preventDefault();
    event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordPointerDown, { capture: true });
  window.addEventListener('mousedown', stopRetargetedEvent, { capture: true });
  window.addEventListener('click', stopRetargetedEvent, { capture: true });
}
