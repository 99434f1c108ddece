import { action, observable } from 'mobx';

const melodiesHz = { paid: [784, 1047, 1319], refunded: [1047, 784], refused: [220, 220] };
const noteSeconds = 0.16;

const speaker = new AudioContext();
const audible = observable.box(speaker.state === 'running');
speaker.onstatechange = action(() => audible.set(speaker.state === 'running'));

// A browser keeps a page silent until someone has used it.
for (const gesture of ['click', 'keydown']) {
  addEventListener(gesture, () => void speaker.resume(), { capture: true });
}

export const isAudible = (): boolean => audible.get();

export function play(melody: keyof typeof melodiesHz): void {
  // Notes given to a silent page would all sound later, as if someone had just paid.
  if (speaker.state !== 'running') return;
  for (const [index, frequency] of melodiesHz[melody].entries()) {
    const start = speaker.currentTime + index * noteSeconds;
    const end = start + 2 * noteSeconds;
    const volume = new GainNode(speaker);
    volume.gain.setValueAtTime(0.4, start).exponentialRampToValueAtTime(0.001, end);
    const note = new OscillatorNode(speaker, { type: 'triangle', frequency });
    note.connect(volume).connect(speaker.destination);
    note.start(start);
    note.stop(end);
  }
}
