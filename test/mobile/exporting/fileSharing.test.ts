import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { phoneFileSharing } from "@/services/fileSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a repeated export shares the latest content under the same file name", async () => {
  const file = { fileName: "Journal-club.csv", mimeType: "text/csv" };
  await phoneFileSharing.shareFile({ ...file, content: "An earlier, longer export" });
  await phoneFileSharing.shareFile({ ...file, content: "Age ≥ 40" });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/Journal-club\.csv$/);
  expect(options.mimeType).toBe("text/csv");
  expect(await new File(uri).text()).toBe("Age ≥ 40");
});
