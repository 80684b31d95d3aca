import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { useFonts } from "expo-font";
import { memo, useEffect, useReducer, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import App from "@/src/app/App";
import { SIMULATOR_ELEMENT_ID } from "./PreviewPage";
import { Simulator } from "./simulator";
import SimulatorControls from "./SimulatorControls";
import SystemOutput from "./SystemOutput";
import WarningBanner from "./WarningBanner";

const TICK_MS = 100;
const MemoizedApp = memo(App);

/** Runs the app on the fake phone in real time, and renders the simulator into the parent page. */
export default function PhoneWindow(): ReactNode {
  const [areFontsLoaded] = useFonts({
    Nunito_400Regular,
    Nunito_700Bold,
    Nunito_800ExtraBold,
  });
  const [simulator] = useState(() => new Simulator());
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const simulatorElement =
    window.parent.document.getElementById(SIMULATOR_ELEMENT_ID);
  const { phone } = simulator;

  useEffect(() => {
    const intervalId = setInterval(() => {
      void simulator.advanceTime(TICK_MS);
      forceRender();
    }, TICK_MS);
    return () => clearInterval(intervalId);
  }, [simulator]);

  if (!areFontsLoaded || !simulatorElement) return null;
  return (
    <>
      {phone.runtime && (
        <MemoizedApp key={phone.killCount} runtime={phone.runtime} />
      )}
      {!phone.appVisibility.isVisible() && (
        <div style={COVER_STYLE}>
          {phone.device.getState().screenOn ? "Another app" : "Screen off"}
        </div>
      )}
      <WarningBanner phone={phone} />
      {createPortal(
        <div onChange={forceRender} onClick={forceRender}>
          <SystemOutput phone={phone} />
          <SimulatorControls simulator={simulator} />
        </div>,
        simulatorElement,
      )}
    </>
  );
}

const COVER_STYLE = {
  position: "fixed",
  inset: 0,
  zIndex: 10_000,
  display: "grid",
  placeItems: "center",
  background: "#263238",
  color: "#B0BEC5",
  font: "20px system-ui",
} as const;
