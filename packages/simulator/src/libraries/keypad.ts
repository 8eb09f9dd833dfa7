import type { Library } from "@uno/simulator/libraries/library";

/** It scans through the real pins, so it reads any grid of buttons, and crossed wires give wrong keys. */
export const keypadLibrary: Library = {
  headers: {
    "Keypad.h": `
#define OPEN LOW
#define CLOSED HIGH
#define LIST_MAX 10
#define MAPSIZE 10
#define makeKeymap(x) ((char*)x)

typedef char KeypadEvent;
typedef unsigned int uint;
typedef unsigned long ulong;
enum KeyState { IDLE, PRESSED, HOLD, RELEASED };
const char NO_KEY = 0;

struct Key {
  char kchar;
  int kcode;
  KeyState kstate;
  boolean stateChanged;
};

class Keypad {
  char *_labels;
  byte *_rowPins;
  byte *_columnPins;
  byte _rows, _columns, _slots;
  uint _debounce, _hold;
  ulong _scannedAt;
  void (*_listener)(char);

  void forget(byte slot) {
    key[slot].kchar = NO_KEY;
    key[slot].kcode = -1;
    key[slot].kstate = IDLE;
    key[slot].stateChanged = false;
  }

  // Pulls one column LOW at a time. True if any key is down.
  bool scan() {
    bool found = false;
    for (byte row = 0; row < _rows; row++) {
      pinMode(_rowPins[row], INPUT_PULLUP);
      bitMap[row] = 0;
    }
    for (byte column = 0; column < _columns; column++) {
      pinMode(_columnPins[column], OUTPUT);
      digitalWrite(_columnPins[column], LOW);
      for (byte row = 0; row < _rows; row++) {
        if (digitalRead(_rowPins[row])) continue;
        bitMap[row] |= 1U << column;
        found = true;
      }
      pinMode(_columnPins[column], INPUT);
    }
    return found;
  }

  bool isDown(int code) { return bitMap[code / _columns] >> code % _columns & 1; }

  void listNewKeys() {
    for (int code = 0; code < _rows * _columns; code++) {
      if (!isDown(code) || findInList(code) >= 0) continue;
      int slot = findInList(-1);
      if (slot < 0) return;
      key[slot].kchar = _labels[code];
      key[slot].kcode = code;
      if (slot >= _slots) _slots = slot + 1;
    }
  }

  KeyState following(KeyState state, bool down) {
    if (state == IDLE) return PRESSED;
    if (state == RELEASED) return IDLE;
    if (state == PRESSED && millis() - holdTimer > _hold) return HOLD;
    return down ? state : RELEASED;
  }

  // The listener hears of the first so many slots.
  bool poll(byte heard) {
    if (millis() - _scannedAt <= _debounce) return false;
    for (byte slot = 0; slot < _slots; slot++) if (key[slot].kstate == IDLE) forget(slot);
    if (scan()) listNewKeys();
    bool changed = false;
    for (byte slot = 0; slot < _slots; slot++) {
      Key &entry = key[slot];
      if (entry.kcode < 0) continue;
      KeyState state = following(entry.kstate, isDown(entry.kcode));
      entry.stateChanged = state != entry.kstate;
      if (!entry.stateChanged) continue;
      entry.kstate = state;
      changed = true;
      if (state == PRESSED) holdTimer = millis();
      if (_listener && slot < heard) _listener(entry.kchar);
    }
    _scannedAt = millis();
    return changed;
  }

  bool isNewPress(byte slot) { return key[slot].stateChanged && key[slot].kstate == PRESSED; }

public:
  uint bitMap[MAPSIZE];
  Key key[LIST_MAX];
  ulong holdTimer;

  Keypad(char *userKeymap, byte *row, byte *col, byte numRows, byte numCols) {
    _labels = userKeymap;
    _rowPins = row;
    _columnPins = col;
    _rows = numRows;
    _columns = numCols;
    _debounce = 10;
    _hold = 500;
    _slots = 0;
    _scannedAt = 0;
    _listener = NULL;
    for (byte slot = 0; slot < LIST_MAX; slot++) forget(slot);
  }

  void begin(char *userKeymap) { _labels = userKeymap; }
  char getKey() { return poll(1) && isNewPress(0) ? key[0].kchar : NO_KEY; }
  bool getKeys() { return poll(LIST_MAX); }
  char waitForKey() {
    while (true) {
      char pressed = getKey();
      if (pressed != NO_KEY) return pressed;
    }
  }
  KeyState getState() { return key[0].kstate; }
  bool keyStateChanged() { return key[0].stateChanged; }
  bool isPressed(char keyChar) {
    int slot = findInList(keyChar);
    return slot >= 0 && isNewPress(slot);
  }
  int findInList(char keyChar) {
    for (byte slot = 0; slot < LIST_MAX; slot++) if (key[slot].kchar == keyChar) return slot;
    return -1;
  }
  int findInList(int keyCode) {
    for (byte slot = 0; slot < LIST_MAX; slot++) if (key[slot].kcode == keyCode) return slot;
    return -1;
  }
  byte numKeys() { return LIST_MAX; }
  void setDebounceTime(uint debounce) { _debounce = debounce > 0 ? debounce : 1; }
  void setHoldTime(uint hold) { _hold = hold; }
  void addEventListener(void (*listener)(char)) { _listener = listener; }
};
`,
  },
  natives: {},
};
