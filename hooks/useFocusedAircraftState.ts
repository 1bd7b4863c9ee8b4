import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useAircraftStore } from "@/store/aircraftStore";
import type { AircraftState } from "@/types/simulation";

/** The user's aircraft, frozen while another screen covers this one, so that taps there render nothing here. */
export function useFocusedAircraftState(): AircraftState {
  const [state, setState] = useState(getAircraftState);
  useFocusEffect(
    useCallback(() => {
      setState(getAircraftState());
      return subscribeToAircraftState(setState);
    }, [])
  );
  return state;
}

function getAircraftState(): AircraftState {
  return useAircraftStore.getState().state;
}

function subscribeToAircraftState(
  listener: (state: AircraftState) => void
): () => void {
  return useAircraftStore.subscribe(({ state }) => listener(state));
}
