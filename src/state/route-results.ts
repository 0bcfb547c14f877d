/**
 * Carries a record from a picker or form back to the screen that opened it. The opener passes the key
 * from `registerReceiver` as the route's `resultKey` parameter.
 */
export function createResultChannel<Result>() {
  const receivers = new Map<string, (result: Result) => void>();
  let nextKey = 1;

  return {
    registerReceiver(receiveResult: (result: Result) => void): string {
      const resultKey = String(nextKey++);
      receivers.set(resultKey, receiveResult);
      return resultKey;
    },
    hasReceiver: (resultKey: string) => receivers.has(resultKey),
    /** Does nothing when the route was opened without a `resultKey`. */
    sendResult(resultKey: string | undefined, result: Result) {
      if (resultKey === undefined) return;
      receivers.get(resultKey)?.(result);
      receivers.delete(resultKey);
    },
  };
}

export type ResultChannel<Result> = ReturnType<typeof createResultChannel<Result>>;
