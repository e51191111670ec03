/** Reports whether the browser has a network, now and at each change. */
export function watchNetwork(report: (hasNetwork: boolean) => void): void {
  const update = () => report(navigator.onLine);
  window.addEventListener('online', update);
  window.addEventListener('offline', update);
  update();
}
