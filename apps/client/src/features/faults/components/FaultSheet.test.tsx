import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { desk, ledCircuit } from "@uno/simulator/electronics/testing/desk";
import { FaultSheet } from "@/features/faults/components/FaultSheet";
import { projectActions, projectStore } from "@/features/projects/stores/projectStore";
import { simulationActions, simulationStore } from "@/features/simulation/stores/simulationStore";
import { SafeScreen } from "@/testing/SafeScreen";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const circuit = () => projectStore.getState().project.circuit;

async function open(draft: Parameters<typeof projectActions.create>[0]) {
  jest.useFakeTimers();
  await act(() => projectActions.restore());
  act(() => projectActions.create(draft));
  render(
    <SafeScreen>
      <FaultSheet />
    </SafeScreen>,
  );
}

test("a resistor that is made too small pauses the run, and the change can be taken back", async () => {
  await open({ circuit: ledCircuit(220) });
  act(simulationActions.run);
  act(() => void projectActions.editCircuit(() => ledCircuit(22)));
  expect(screen.getByText(/this LED would get 56 mA/)).toBeTruthy();
  expect(simulationStore.getState().snapshot.status).toBe("paused");

  fireEvent.press(screen.getByRole("button", { name: "Take back my change" }));
  expect(circuit().wires).toHaveLength(3);
  expect(screen.queryByRole("button", { name: "Understood" })).toBeNull();
});

test("outputs are found joined while wiring, before the sketch has run", async () => {
  await open({ code: "void setup() { pinMode(2, OUTPUT); pinMode(3, OUTPUT); } void loop() {}" });
  act(() => void projectActions.editCircuit(() => desk([], "D2 D3")));
  expect(screen.getByText("Two outputs are joined: 3 and 2.")).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "Understood" }));
  expect(circuit().wires).toEqual([]);
});
