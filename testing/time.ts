import { act } from "@testing-library/react-native";

/** React renders once for each `act`, and a render can start a request that causes the next one. */
const RENDER_PASS_COUNT = 5;

/** Lets immediate responses arrive and render. It advances the clock by 1 ms for each pass. */
export async function flushUpdates(): Promise<void> {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}
