import type { Diagnostic } from "@uno/sketch/diagnostic";
import type { Diagnostics } from "@/features/simulation/stores/createSimulationStore";

export interface Problem extends Diagnostic {
  severity: "error" | "warning";
}

/** Errors first, as the compiler ranks them. */
export function problemsOf(diagnostics: Diagnostics | null): Problem[] {
  return [
    ...(diagnostics?.errors ?? []).map((error): Problem => ({ ...error, severity: "error" })),
    ...(diagnostics?.warnings ?? []).map(
      (warning): Problem => ({ ...warning, severity: "warning" }),
    ),
  ];
}
