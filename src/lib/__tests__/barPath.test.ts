import { createBarPath } from "../barPath";

test("a bar's height is proportional to its value", () => {
  expect(createBarPath([25], 100, 200)).toBe("M0.15 200v-50h0.7v50Z");
});

test("null leaves a gap, and zero draws a minimal bar", () => {
  expect(createBarPath([null, 0], 100, 200)).toBe("M1.15 200v-3h0.7v3Z");
});
