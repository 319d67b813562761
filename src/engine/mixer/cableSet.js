import { isCableLive } from '../../preset/polyphony.js';
import { SOURCE } from '../voice/valueIndices.js';

// Sixteen live cables, and room for as many again that are still fading out.
const CAPACITY = 32;

/** The live cables that end in one place. Their amounts are smoothed, so that patching never clicks. */
export class CableSet {
  /** `indices` maps the path of each destination here to its index. */
  constructor(indices) {
    this.indices = indices;
    this.count = 0;
    this.sources = new Uint8Array(CAPACITY);
    this.destinations = new Uint8Array(CAPACITY);
    this.amounts = new Float64Array(CAPACITY);
    this.targets = new Float64Array(CAPACITY);
    this.isMoving = false;
  }

  read(matrix, immediate) {
    if (immediate) this.count = 0;
    this.targets.fill(0);
    this.removeSpent(CAPACITY - matrix.length);
    for (let index = 0; index < matrix.length; index++) {
      const slot = matrix[index];
      const destination = isCableLive(slot) ? this.indices.get(slot.destination) : undefined;
      if (destination !== undefined)
        this.targets[this.findOrAdd(SOURCE[slot.source], destination)] += slot.amount;
    }
    if (immediate) this.amounts.set(this.targets);
    this.isMoving = true;
  }

  findOrAdd(source, destination) {
    let cable = 0;
    while (
      cable < this.count &&
      (this.sources[cable] !== source || this.destinations[cable] !== destination)
    )
      cable++;
    if (cable === this.count) {
      this.count++;
      this.sources[cable] = source;
      this.destinations[cable] = destination;
      this.amounts[cable] = 0;
      this.targets[cable] = 0;
    }
    return cable;
  }

  /** Drops the cables that have faded out, and any beyond the first `room`. */
  removeSpent(room) {
    let kept = 0;
    for (let cable = 0; cable < this.count && kept < room; cable++) {
      if (this.amounts[cable] === 0 && this.targets[cable] === 0) continue;
      this.sources[kept] = this.sources[cable];
      this.destinations[kept] = this.destinations[cable];
      this.amounts[kept] = this.amounts[cable];
      this.targets[kept] = this.targets[cable];
      kept++;
    }
    this.count = kept;
  }

  smooth(timing) {
    this.isMoving = false;
    for (let cable = 0; cable < this.count; cable++) {
      const distance = this.targets[cable] - this.amounts[cable];
      if (Math.abs(distance) < 1e-5) {
        this.amounts[cable] = this.targets[cable];
      } else {
        this.amounts[cable] += distance * timing.knobSmoothing;
        this.isMoving = true;
      }
    }
    this.removeSpent(CAPACITY);
  }

  /** Whether any cable's source differs from what is `remembered`, which is brought up to date. */
  haveSourcesMoved(sourceValues, remembered) {
    let haveMoved = false;
    for (let cable = 0; cable < this.count; cable++) {
      const source = this.sources[cable];
      if (sourceValues[source] !== remembered[source]) haveMoved = true;
      remembered[source] = sourceValues[source];
    }
    return haveMoved;
  }

  /** Adds each cable's share of its source to its destination in `sums`. */
  addTo(sums, sourceValues) {
    for (let cable = 0; cable < this.count; cable++) {
      sums[this.destinations[cable]] += this.amounts[cable] * sourceValues[this.sources[cable]];
    }
  }
}
