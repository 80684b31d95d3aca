import type { ReactNode } from "react";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/src/constants/time";
import { formatClockTime, getLocalDate } from "@/src/lib/localTime";
import type { Simulator } from "./simulator";
import {
  listPhoneToggles,
  listSystemToggles,
  type Toggle,
} from "./simulatorToggles";

const SAMPLE_DAY_COUNTS = [0, 1, 8, 90];

function renderToggles(toggles: Toggle[]): ReactNode {
  return (
    <div style={{ display: "grid", gridTemplateColumns: "auto auto" }}>
      {toggles.map(([label, isOn, setValue]) => (
        <label key={label}>
          <input
            type="checkbox"
            checked={isOn}
            onChange={(event) => setValue(event.target.checked)}
          />
          {label}
        </label>
      ))}
    </div>
  );
}

export default function SimulatorControls({
  simulator,
}: {
  simulator: Simulator;
}): ReactNode {
  const { clock } = simulator.phone;
  const { angleDeg } = simulator.pose;

  return (
    <>
      <fieldset disabled={simulator.isSkippingTime}>
        <legend>Phone</legend>
        <label>
          Tilt
          <input
            type="range"
            max={90}
            value={angleDeg}
            onChange={(event) =>
              simulator.setPose({ angleDeg: event.target.valueAsNumber })
            }
          />
          {angleDeg}°
        </label>
        {renderToggles(listPhoneToggles(simulator))}
      </fieldset>
      <fieldset disabled={simulator.isSkippingTime}>
        <legend>System</legend>
        {renderToggles(listSystemToggles(simulator))}
        <button onClick={() => simulator.killProcess()}>Kill process</button>
        <button onClick={() => simulator.setAppVisible(true)}>Open app</button>
      </fieldset>
      <fieldset disabled={simulator.isSkippingTime}>
        <legend>
          Time: {getLocalDate(clock)} {formatClockTime(clock)}
        </legend>
        <button onClick={() => void simulator.skipTime(10 * SECOND_MS)}>
          Skip 10 s
        </button>
        <button onClick={() => void simulator.skipTime(5 * MINUTE_MS)}>
          Skip 5 min
        </button>
        <button onClick={() => void simulator.skipTimeWithScreenOff(HOUR_MS)}>
          Skip 1 h, screen off
        </button>
        <button onClick={() => void simulator.skipTimeWithScreenOff(DAY_MS)}>
          Skip 1 day, screen off
        </button>
      </fieldset>
      <fieldset disabled={simulator.isSkippingTime}>
        <legend>Days of sample data</legend>
        {SAMPLE_DAY_COUNTS.map((dayCount) => (
          <button
            key={dayCount}
            onClick={() => void simulator.loadSampleData(dayCount)}
          >
            Load {dayCount}
          </button>
        ))}
      </fieldset>
    </>
  );
}
