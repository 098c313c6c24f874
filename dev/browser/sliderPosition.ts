/**
 * The slider's browser build measures its position once, after layout. A render during that
 * measurement leaves the position at 0, which offsets every value. It measures again after `resize`.
 */
export function remeasureSlidersOnPress(): void {
  document.addEventListener('pointerdown', ({ target }) => {
    if (target instanceof Element && target.closest('[role=slider]'))
      window.dispatchEvent(new Event('resize'));
  });
}
