const MUTED_KEY = 'jikapay.portal.isMuted';
const NOTE_FREQUENCIES_HZ = [784, 1047, 1319];
const NOTE_INTERVAL_SECONDS = 0.12;
const NOTE_DURATION_SECONDS = 0.7;

// A browser keeps the context suspended until the page has been tapped.
const audioContext = new AudioContext();
const soundButton = document.getElementById('sound-button');

function isAudible() {
  return audioContext.state === 'running' && !localStorage.getItem(MUTED_KEY);
}

function updateSoundButton() {
  soundButton.setAttribute('aria-pressed', isAudible());
}

function playNote(frequencyHz, startTime) {
  const endTime = startTime + NOTE_DURATION_SECONDS;
  const oscillator = new OscillatorNode(audioContext, {
    frequency: frequencyHz,
  });
  const amplifier = new GainNode(audioContext);
  amplifier.gain.setValueAtTime(0.4, startTime);
  amplifier.gain.exponentialRampToValueAtTime(0.001, endTime);
  oscillator.connect(amplifier).connect(audioContext.destination);
  oscillator.start(startTime);
  oscillator.stop(endTime);
}

export function playChime() {
  if (isAudible()) {
    NOTE_FREQUENCIES_HZ.forEach((frequencyHz, index) =>
      playNote(
        frequencyHz,
        audioContext.currentTime + index * NOTE_INTERVAL_SECONDS
      )
    );
  }
}

soundButton.addEventListener('click', async () => {
  if (isAudible()) {
    localStorage.setItem(MUTED_KEY, 'true');
  } else {
    localStorage.removeItem(MUTED_KEY);
    await audioContext.resume();
    playChime();
  }
  updateSoundButton();
});

document.addEventListener('click', () => audioContext.resume());
audioContext.addEventListener('statechange', updateSoundButton);
updateSoundButton();
