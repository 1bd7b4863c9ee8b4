/** Runs in the page. Keeps every audio element that the app starts, without changing playback. */
function trackAudioElements() {
  const { play } = HTMLMediaElement.prototype;
  window.audioElements = [];
  HTMLMediaElement.prototype.play = function playAndTrack() {
    window.audioElements.push(this);
    return play.call(this);
  };
}

/** Returns a function that lists the sound files now playing. */
export async function recordAudio(page) {
  await page.addInitScript(trackAudioElements);
  return () =>
    page.evaluate(() =>
      window.audioElements
        .filter((audio) => !audio.paused && audio.played.length > 0)
        .map((audio) => audio.src)
    );
}
