/** Gives touches and frames a turn, since localStorage answers at once. A hidden tab would slow a timeout down. */
export const betweenReads = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
