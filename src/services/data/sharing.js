let timesShared = 0;

/** For use inside the queue, by whatever reads the records in order to send them off the device. */
export function noteSharing() {
  timesShared += 1;
}

/** Gives a function that says whether records may have left the device since this call. */
export function watchSharing() {
  const before = timesShared;
  return () => timesShared > before;
}
