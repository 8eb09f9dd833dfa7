import { type Library, spend } from "@uno/simulator/libraries/library";

/** The two helpers of avr-libc that turn up in tutorials. */
export const avrUtil: Library = {
  headers: {
    "util/delay.h": `
void _delay_us(double micros);
void _delay_ms(double millis) { _delay_us(millis * 1000); }
`,
    "util/atomic.h": `
bool __interruptsEnabled();

struct __AtomicBlock {
  bool turnsOn, isOpen;
  __AtomicBlock(bool isForced) : turnsOn(isForced || __interruptsEnabled()), isOpen(true) { cli(); }
  ~__AtomicBlock() { if (turnsOn) sei(); }
};

#define ATOMIC_RESTORESTATE false
#define ATOMIC_FORCEON true
#define ATOMIC_BLOCK(kind) for (__AtomicBlock __atomic(kind); __atomic.isOpen; __atomic.isOpen = false)
`,
  },
  natives: {
    _delay_us: (call, micros) => spend(call, micros > 0 ? Math.min(micros, 2 ** 32) : 0),
    __interruptsEnabled: (call) => call.interruptsEnabled,
  },
};
