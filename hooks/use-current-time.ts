import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** The time at which the caller mounted or the app last returned to the foreground. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") setNow(new Date());
    });
    return () => subscription.remove();
  }, []);

  return now;
}
