import { MOST_VOICES } from '../../preset/polyphony.js';

const NO_RELEASE_VELOCITY = 64;

/** Gives a layer's voices their notes: poly, mono and legato, glide, and stealing. */
export class VoiceAssigner {
  constructor(layer, emit) {
    this.layer = layer;
    this.emit = emit;
    this.lastPitch = -1;
    this.nextCard = 0;
  }

  start(note) {
    const { layer } = this;
    const { voiceMode, voiceLimit } = layer.settings;
    let voice = this.findReusable(note);
    if (voice !== null && voice.isHeld && voiceMode === 'legato') {
      voice.follow(note);
      this.moveVoice(voice, false);
      return;
    }
    layer.meetNote();
    if (voice === null) {
      this.stealDownTo(voiceLimit - 1);
      voice = this.startVoice(false);
      voice.glide.jumpTo(this.lastPitch < 0 ? note.pitch : this.lastPitch);
    } else {
      this.reportEnd(voice, NO_RELEASE_VELOCITY);
      if (voiceMode === 'poly') voice.glide.jumpTo(this.lastPitch);
    }
    voice.strike(note);
    if (voiceMode === 'legato') voice.glide.jumpTo(note.pitch);
    else voice.glide.moveTo(note.pitch, false);
    this.lastPitch = note.pitch;
    layer.newestVoice = voice;
    this.report('noteOn', voice, voice.loudness.velocity);
  }

  slide(note) {
    const voice = this.findHolder(note);
    if (voice === null) return;
    voice.follow(note);
    this.moveVoice(voice, true);
  }

  /** `fallback` is the key that a mono or legato layer goes back to, or null. */
  release(note, releaseVelocity, fallback, isRestruck) {
    const voice = this.findHolder(note);
    if (voice === null) return;
    if (fallback !== null && this.layer.settings.voiceMode !== 'poly') {
      this.start(fallback);
      return;
    }
    this.reportEnd(voice, releaseVelocity);
    voice.release(releaseVelocity, isRestruck);
  }

  /**
   * For a change of preset: every voice fades out with its old sound. A held note for which
   * `findNote(id)` still gives a note fades in again with the new one, as the same note.
   */
  restartVoices(findNote) {
    const { layer } = this;
    const old = layer.voices
      .slice(0, layer.activeCount)
      .sort((a, b) => a.startOrder - b.startOrder);
    const carried = [];
    for (const voice of old) {
      const note = voice.isHeld ? findNote(voice.noteId) : null;
      if (note) carried.push({ note, fadesIn: !voice.isNew });
      else this.reportEnd(voice, NO_RELEASE_VELOCITY);
      voice.fadeOut();
    }
    this.nextCard = 0;
    this.lastPitch = -1;
    for (const { note, fadesIn } of carried) {
      layer.meetNote();
      layer.newestVoice = this.startVoice(fadesIn);
      layer.newestVoice.strike(note);
      layer.newestVoice.glide.jumpTo(note.pitch);
    }
    this.stealDownTo(layer.settings.voiceLimit);
  }

  /** Steals the oldest released voices first, and then the oldest held ones. */
  stealDownTo(count) {
    const { layer } = this;
    for (let playing = this.countPlaying(); playing > count; playing--) {
      let victim = null;
      for (let index = 0; index < layer.activeCount; index++) {
        const voice = layer.voices[index];
        if (voice.isDying || voice.isFinished) continue;
        if (
          victim === null ||
          (voice.isHeld === victim.isHeld ? voice.startOrder < victim.startOrder : victim.isHeld)
        )
          victim = voice;
      }
      this.reportEnd(victim, NO_RELEASE_VELOCITY);
      victim.fadeOut();
    }
  }

  countPlaying() {
    const { voices, activeCount } = this.layer;
    let playing = 0;
    for (let index = 0; index < activeCount; index++)
      if (!voices[index].isDying && !voices[index].isFinished) playing++;
    return playing;
  }

  findHolder(note) {
    const { voices, activeCount } = this.layer;
    for (let index = 0; index < activeCount; index++) {
      if (voices[index].isHeld && voices[index].noteId === note.id) return voices[index];
    }
    return null;
  }

  /** The mono voice; or in poly the tail of the same pitch, as two of them would cancel or pile up. */
  findReusable(note) {
    const { voices, activeCount, settings } = this.layer;
    for (let index = 0; index < activeCount; index++) {
      const voice = voices[index];
      if (voice.isDying || voice.isFinished) continue;
      if (settings.voiceMode !== 'poly') return voice;
      if (!voice.isHeld && voice.note === note.pitch && voice.expression.bendSemitones === 0)
        return voice;
    }
    return null;
  }

  startVoice(fadesIn) {
    const { layer } = this;
    const voice = layer.takeVoice();
    this.nextCard %= layer.settings.voiceLimit;
    voice.start(layer.shared.cards[MOST_VOICES * layer.index + this.nextCard++], fadesIn);
    return voice;
  }

  moveVoice(voice, isSlide) {
    voice.glide.moveTo(voice.note, isSlide);
    this.lastPitch = voice.note;
    this.report('slide', voice, voice.loudness.velocity);
  }

  reportEnd(voice, releaseVelocity) {
    if (voice.isHeld) this.report('noteOff', voice, releaseVelocity);
  }

  report(type, voice, velocity) {
    if (this.emit !== null)
      this.emit({ type, layer: this.layer.index, note: voice.note, velocity });
  }
}
