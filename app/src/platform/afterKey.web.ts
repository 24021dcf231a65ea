import type * as Phone from './afterKey';

const waiting: (() => void)[] = [];

function runWaiting(): void {
  for (const work of waiting.splice(0)) work();
}

// Whatever the user does next, leaving the page included, finds the last key already dealt with.
for (const type of ['keydown', 'beforeinput', 'pointerdown', 'click', 'focusout', 'visibilitychange', 'pagehide']) {
  window.addEventListener(type, runWaiting, true);
}

export const afterKey: typeof Phone.afterKey = (work) => {
  if (document.hidden) return work();
  waiting.push(work);
  requestAnimationFrame(() => setTimeout(runWaiting));
};
