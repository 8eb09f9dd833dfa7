import { DATA_ENTRIES } from "@uno/content/components/data/entries";
import { tapAt, testExamples } from "@uno/content/components/testing/examples";

testExamples(DATA_ENTRIES, {
  rfid: {
    inputs: [...tapAt(300, "rfid", "card"), ...tapAt(1500, "rfid", "tag")],
    forMs: 3000,
    result: ({ lines }) => lines,
    expected: ["Show me a card.", "A3 5C 19 E7 Come in!", "4B D2 86 3F No entry."],
    needs: "rfid.MISO",
  },
  "ir-receiver": {
    inputs: [...tapAt(100, "ir-receiver", "power"), ...tapAt(400, "ir-receiver", "key1")],
    forMs: 700,
    result: ({ lines, snapshot }) => [lines, snapshot.pins["board.D13"]?.level],
    expected: [["69", "12"], "high"],
    needs: "ir-receiver.OUT",
  },
  "shift-register": {
    forMs: 2700,
    result: ({ says }) => ["led0", "led1", "led2", "led3"].map(says),
    expected: ["LED: on", "LED: off", "LED: on", "LED: off"],
    needs: "board.D3",
  },
});
