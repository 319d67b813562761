/**
 * Runs in the page, before React. React tells its developer tools of each commit, in a production
 * build too. `window.takeRenders()` names the parts of the page whose components have rendered
 * since the last call: by the nearest testID, or as 'picture' for an SVG that has none.
 */
export function installRenderLog() {
  const PERFORMED_WORK = 1;
  const parts = new Set();

  function partOf(fiber) {
    let drawn = fiber;
    while (drawn && !(drawn.stateNode instanceof Element)) drawn = drawn.child;
    if (!drawn) return partOf(fiber.return);
    let element = drawn.stateNode;
    // A gesture detector wraps its view in an element that has no box.
    if (element.style.display === 'contents') element = element.firstElementChild;
    const named = (element.closest('svg') ?? element).closest('[data-testid]');
    const isLoosePicture = element.closest('svg') && named?.dataset.testid.startsWith('screen-');
    return isLoosePicture ? element.closest('svg') : (named ?? document.body);
  }

  function visit(fiber) {
    if (fiber.flags & PERFORMED_WORK) parts.add(partOf(fiber));
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (id, root) => visit(root.current),
  };
  window.takeRenders = () => {
    const nameOf = (part) => part.dataset.testid ?? (part.matches('svg') ? 'picture' : 'page');
    const names = [...parts].map(nameOf);
    parts.clear();
    return names.sort();
  };
}
