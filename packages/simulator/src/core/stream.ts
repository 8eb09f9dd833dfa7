import type { CoreSection } from "@uno/simulator/core/section";

/** Reading text and numbers, for Serial and whatever else delivers bytes. */
export const STREAM: CoreSection = {
  header: String.raw`
enum LookaheadMode { SKIP_ALL, SKIP_NONE, SKIP_WHITESPACE };

class Stream : public Print {
public:
  Stream() { _timeout = 1000; }
  virtual int available() = 0;
  virtual int read() = 0;
  virtual int peek() = 0;
  void setTimeout(unsigned long timeout) { _timeout = timeout; }
  unsigned long getTimeout() { return _timeout; }

  bool find(char target) { return findUntil(&target, 1, 0, 0); }
  bool find(char *target) { return findUntil(target, strlen(target), 0, 0); }
  bool find(uint8_t *target) { return find((char *)target); }
  bool find(char *target, size_t length) { return findUntil(target, length, 0, 0); }
  bool find(uint8_t *target, size_t length) { return find((char *)target, length); }
  bool findUntil(uint8_t *target, char *end) { return findUntil((char *)target, end); }
  bool findUntil(char *target, char *end) {
    return findUntil(target, strlen(target), end, strlen(end));
  }
  bool findUntil(uint8_t *target, size_t length, char *end, size_t endLength) {
    return findUntil((char *)target, length, end, endLength);
  }
  bool findUntil(char *target, size_t length, char *end, size_t endLength) {
    size_t found = 0, ended = 0;
    while (found < length) {
      if (end && ended == endLength) return false;
      int next = timedRead();
      if (next < 0) return false;
      found = matchedAfter(target, found, next);
      if (end) ended = matchedAfter(end, ended, next);
    }
    return true;
  }

  long parseInt(LookaheadMode lookahead = SKIP_ALL, char ignore = 1) {
    return parseDigits(lookahead, ignore, 0);
  }
  float parseFloat(LookaheadMode lookahead = SKIP_ALL, char ignore = 1) {
    float scale = 1;
    long digits = parseDigits(lookahead, ignore, &scale);
    return digits * scale;
  }

  size_t readBytes(char *buffer, size_t length) { return readInto(buffer, length, -1); }
  size_t readBytes(uint8_t *buffer, size_t length) { return readInto((char *)buffer, length, -1); }
  size_t readBytesUntil(char end, char *buffer, size_t length) {
    return readInto(buffer, length, end);
  }
  size_t readBytesUntil(char end, uint8_t *buffer, size_t length) {
    return readInto((char *)buffer, length, end);
  }
  String readString() { return readStringUntil(-1); }
  String readStringUntil(char end) {
    String text;
    for (int next = timedRead(); next >= 0 && next != end; next = timedRead()) text += (char)next;
    return text;
  }

protected:
  unsigned long _timeout;
  long parseInt(char ignore) { return parseInt(SKIP_ALL, ignore); }
  float parseFloat(char ignore) { return parseFloat(SKIP_ALL, ignore); }
  virtual void awaitByte(unsigned long timeout) {
    if (available() <= 0) delay(timeout);
  }
  int timedRead() { awaitByte(_timeout); return read(); }
  int timedPeek() { awaitByte(_timeout); return peek(); }

private:
  // How much of the text's start has been seen, once this byte follows the part seen so far.
  size_t matchedAfter(const char *text, size_t seen, int next) {
    for (size_t kept = seen + 1; kept > 0; kept--) {
      if (text[kept - 1] == next && !strncmp(text, text + seen + 1 - kept, kept - 1)) return kept;
    }
    return 0;
  }
  size_t readInto(char *buffer, size_t length, int end) {
    size_t count = 0;
    for (; count < length; count++) {
      int next = timedRead();
      if (next < 0 || next == end) break;
      buffer[count] = next;
    }
    return count;
  }
  // With a scale, a decimal point is allowed, and each digit after it shrinks the scale.
  long parseDigits(LookaheadMode lookahead, char ignore, float *scale) {
    int next = timedPeek();
    while (next != '-' && !(next >= '0' && next <= '9') && !(scale && next == '.')) {
      bool isBlank = next == ' ' || next == '\t' || next == '\r' || next == '\n';
      if (next < 0 || lookahead == SKIP_NONE || (lookahead == SKIP_WHITESPACE && !isBlank)) return 0;
      read();
      next = timedPeek();
    }
    bool isNegative = next == '-' && ignore != '-', afterPoint = false;
    long digits = 0;
    do {
      if (next != ignore && next == '.') afterPoint = true;
      else if (next != ignore && next != '-') {
        digits = digits * 10 + (next - '0');
        if (afterPoint) *scale *= 0.1;
      }
      read();
      next = timedPeek();
    } while ((next >= '0' && next <= '9') || next == ignore || (scale && !afterPoint && next == '.'));
    return isNegative ? -digits : digits;
  }
};
`,
  natives: {},
};
