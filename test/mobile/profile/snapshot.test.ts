import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { phoneFileSharing } from "@/services/fileSharing";
import { createSnapshotTheme } from "@/theme";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a phone shares an image's bytes unchanged", async () => {
  const content = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x00, 0xff);
  await phoneFileSharing.shareFile({ fileName: "snapshot.png", mimeType: "image/png", content });

  const [uri] = shareAsync.mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([...content]);
});

test("the system font scale does not change the snapshot's rendered text size", () => {
  const getRenderedSize = (fontScale) =>
    createSnapshotTheme(400, fontScale).typography.figure.fontSize * fontScale;
  expect(getRenderedSize(2)).toBeCloseTo(getRenderedSize(1));
});
