/** Runs all the steps of a generator at once, and gives what it returns. */
export function finish(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
