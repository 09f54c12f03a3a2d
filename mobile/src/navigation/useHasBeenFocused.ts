import { useNavigation } from "@react-navigation/native";
import { startTransition, useEffect, useState } from "react";

/** False in a tab that has mounted but was never opened. It turns true in a background render. */
export function useHasBeenFocused(): boolean {
  const navigation = useNavigation();
  const [hasBeenFocused, setHasBeenFocused] = useState(() => navigation.isFocused());

  useEffect(
    () => navigation.addListener("focus", () => startTransition(() => setHasBeenFocused(true))),
    [navigation],
  );

  return hasBeenFocused;
}
