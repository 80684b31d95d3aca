import { parseTrace } from "../parseTrace";

const HEADER = "t_ms,x_g,y_g,z_g";

test.each([
  ["plain", Buffer.from(`${HEADER}\n100,0,0.5,0.87\n`)],
  ["a BOM and CRLF", Buffer.from(`\uFEFF${HEADER}\r\n100,0,0.5,0.87\r\n`)],
  ["UTF-16", Buffer.from(`\uFEFF${HEADER}\r\n100,0,0.5,0.87\r\n`, "utf16le")],
  ["empty rows", Buffer.from(`\n${HEADER}\n  \n100,0,0.5,0.87\n,,,\n`)],
  [
    "padded, reordered and extra columns",
    Buffer.from('Z_G, note, t_ms, x_g, y_g\n0.87,"a, b", 100, 0, 0.5'),
  ],
  [
    "a semicolon in an ignored column",
    Buffer.from(`${HEADER},note\n100,0,0.5,0.87,a;b`),
  ],
])("a file saved with %s gives the same row", (_variant, content) => {
  expect(parseTrace(content)).toEqual([
    {
      timeMs: 100,
      x: 0,
      y: 0.5,
      z: 0.87,
      screenOn: true,
      proximityNear: false,
    },
  ]);
});

test.each([
  ["", 1, "no data rows"],
  ["t_ms,x_g\n0,0", 1, "missing columns: y_g, z_g"],
  ["t_ms;x_g;y_g;z_g\n0;0;0,5;0,87", 1, "comma-separated"],
  [`${HEADER},x_g\n0,0,0,1,0`, 1, "repeats the column x_g"],
  [
    `${HEADER}\n0,0,0,1\n100,0,abc,1`,
    3,
    'y_g must be a number such as 0.5, got "abc"',
  ],
  [`${HEADER}\n0,0,,1`, 2, 'y_g must be a number such as 0.5, got ""'],
  [`${HEADER}\n0,0,0`, 2, "Invalid Record Length"],
  [`${HEADER},screen_on\n0,0,0,1,2`, 2, 'screen_on must be 0 or 1, got "2"'],
  [`${HEADER}\n100,0,0,1\n0,0,0,1`, 3, "t_ms 0 is earlier"],
  [`${HEADER}\n0,0,0,1\n1e12,0,0,1`, 3, "is more than"],
])("%j is rejected at line %i: %s", (text, lineNumber, expectedCause) => {
  const parseText = () => parseTrace(Buffer.from(text));

  expect(parseText).toThrow(expectedCause);
  expect(parseText).toThrow(expect.objectContaining({ lineNumber }) as Error);
});
