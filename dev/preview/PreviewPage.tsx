import type { ReactNode } from "react";

export const SIMULATOR_ELEMENT_ID = "simulator";

const STYLE_SHEET = `
  main { flex: 1; display: flex; flex-wrap: wrap; gap: 24px; padding: 16px; overflow: auto;
    justify-content: center; align-items: flex-start; background: #e8e6e3; font: 14px system-ui; }
  iframe { border: 0; border-radius: 24px; outline: 6px solid #222; }
  aside { width: 370px; }
  fieldset { margin-bottom: 12px; border: 1px solid #bbb; border-radius: 8px; background: white; }
  label, [role=group] { display: block; margin: 4px 0; }
  button { margin: 2px; padding: 4px 8px; }
  pre { margin: 0; white-space: pre-wrap; }
`;

/** `?width=320&height=568` sets the phone's size. */
export default function PreviewPage(): ReactNode {
  const query = new URLSearchParams(window.location.search);
  return (
    <main>
      <style>{STYLE_SHEET}</style>
      <iframe
        title="Phone"
        src="/"
        width={query.get("width") ?? 390}
        height={query.get("height") ?? 844}
      />
      <aside id={SIMULATOR_ELEMENT_ID} />
    </main>
  );
}
