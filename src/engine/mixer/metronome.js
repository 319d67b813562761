const CLICK_SECONDS = 0.04;
const LEVEL = 0.2;

/** The click of real-time recording: a short sine blip, higher on the first beat. */
export class Metronome {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.lengthFrames = Math.round(CLICK_SECONDS * sampleRate);
    this.framesLeft = 0;
    this.radiansPerFrame = 0;
  }

  strike(accented) {
    this.framesLeft = this.lengthFrames;
    this.radiansPerFrame = (2 * Math.PI * (accented ? 2093 : 1568)) / this.sampleRate;
  }

  addTo(left, right, frames) {
    for (let frame = 0; frame < frames && this.framesLeft > 0; frame++, this.framesLeft--) {
      const remaining = this.framesLeft / this.lengthFrames;
      const angle = (this.lengthFrames - this.framesLeft) * this.radiansPerFrame;
      const sample = LEVEL * remaining * remaining * remaining * Math.sin(angle);
      left[frame] += sample;
      right[frame] += sample;
    }
  }
}
