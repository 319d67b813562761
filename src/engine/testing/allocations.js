import { getHeapStatistics } from 'node:v8';

const heapBytes = () => getHeapStatistics().used_heap_size;

/** How much the heap grows in each run of `work`, leaving out those in which the collector ran. */
export function countAllocations(work, runs) {
  return Array.from({ length: runs }, () => {
    // Reading the heap's size adds to it, by as much each time.
    const first = heapBytes();
    const second = heapBytes();
    work();
    return heapBytes() - second - (second - first);
  }).filter((bytes) => bytes >= 0);
}
