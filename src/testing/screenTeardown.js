// The pure entry registers no hook, so this one runs before the library's own cleanup.
import { cleanup, screen } from "@testing-library/react-native/pure";

import { findNativeDefects } from "./nativeDefects";

afterEach(() => {
  const roots = screen.isDetached ? [] : [screen.toJSON() ?? []].flat();
  // The library's cleanup yields first, which lets an animation finish outside `act`.
  cleanup();
  expect(roots.flatMap((root) => findNativeDefects(root))).toEqual([]);
});
