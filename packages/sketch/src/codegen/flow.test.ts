import { type Case, outputOf } from "@uno/sketch/testing/desk";
import { expect, test } from "vitest";

const CASES: Case[] = [
  {
    name: "a function keeps what it is working on across calls of itself and of others",
    top: `long odd(int n, long a);
      long even(int n, long a) { int b = n * 3; return n < 1 ? a : a * 2 + (b - even(n - 2, b)) * odd(n - 1, a + b) - b; }
      long odd(int n, long a) { long list[] = {a, n}; return n < 1 ? 1 : list[0] + even(n - 1, a) % 7 + list[1]; }`,
    body: "show(even(4, 5)); for (int i = 3; i > 0 && i != 1; i--) show(i - 5U);",
    shows: "-122 65534 65533",
  },
  {
    name: "a range-for walks a class's own iterator",
    top: `
      struct Counter {
        int at;
        int operator*() const { return at; }
        Counter &operator++() { at++; return *this; }
        bool operator!=(const Counter &other) const { return at != other.at; }
      };
      struct Range {
        int count;
        Counter begin() { return Counter{0}; }
        Counter end() { return Counter{count}; }
      };`,
    body: "for (int each : Range{3}) show(each);",
    shows: "0 1 2",
  },
  {
    name: "an index may stand before its array or pointer",
    top: "int list[] = {4, 5, 6}, *start = list;",
    body: "show(1[list]); show(2[start]);",
    shows: "5 6",
  },
  {
    name: 'extern "C" changes nothing',
    top: `
      extern "C" { int twice(int n); }
      extern "C" int twice(int n) { return 2 * n; }`,
    body: "show(twice(4));",
    shows: "8",
  },
  {
    name: "arguments are worked out from right to left",
    top: `
      int count;
      int next() { return ++count; }
      int join(int tens, int ones) { return 10 * tens + ones; }`,
    body: "show(join(next(), next())); show(join(next(), count)); show(count - next()); show(count + next());",
    shows: "21 32 -1 10",
  },
  {
    name: "an element is chosen before its value is worked out",
    top: `
      int list[2], at;
      int advance() { at++; return 7; }`,
    body: `
      list[at] = advance();
      show(list[0]); show(list[1]);`,
    shows: "7 0",
  },
  {
    name: "recursion keeps each call's variables",
    top: `
      long ackermann(long m, long n) {
        return m == 0 ? n + 1 : n == 0 ? ackermann(m - 1, 1) : ackermann(m - 1, ackermann(m, n - 1));
      }
      int swapped(int a, int b, int turns) { return turns ? swapped(b, a, turns - 1) : 10 * a + b; }`,
    body: "show(ackermann(2, 3)); show(swapped(1, 2, 3));",
    shows: "9 21",
  },
  {
    name: "switch falls through, and has ranges",
    body: `
      for (int i = 0; i < 8; i += 2) {
        switch (i) {
          case 1 ... 2: show("low");
          default: show("other"); break;
          case 6: continue;
          case 4: show("four");
        }
      }`,
    shows: "other low other four",
  },
  {
    name: "the cases below a variable's first value are skipped",
    body: `
      volatile int choice = 2;
      switch (choice) {
        case 1: int one = 1; show(one); break;
        case 2: show("two");
      }
      show("end");`,
    shows: "end",
  },
  {
    name: "goto, do and short circuits",
    top: "int loud(int value) { show(value); return value; }",
    body: `
      int i = 0;
      again: if (++i < 3) goto again;
      do show(i); while (loud(0) && loud(1));
      show(loud(2) || loud(3));`,
    shows: "3 0 2 1",
  },
  {
    name: "a static local gets its value once",
    top: `
      int first() { show("first"); return 5; }
      int count() { static int n = first(); return n++; }`,
    body: "show(count()); show(count());",
    shows: "first 5 6",
  },
  {
    name: "overloads go by promotion, and float is not double",
    top: `
      void kind(int) { show("int"); }
      void kind(long) { show("long"); }
      void kind(float) { show("float"); }
      void kind(char) { show("char"); }
      void kind(const char *, int times = 2) { show(times); }`,
    body: "kind((byte)1); kind(1L); kind(1.5f); kind('a'); kind(+'a'); kind(\"text\");",
    shows: "int long float char int 2",
  },
  {
    name: "function pointers and lambdas",
    top: `
      int twice(int n) { return 2 * n; }
      struct Key { int (*action)(int); Key(int, int (*given)(int)) : action(given) {} };
      Key key(1, [](int n) { return n + 1; });`,
    body: `
      int (*table[])(int) = {twice, key.action};
      double (*root)(double) = sqrt;
      show(table[0](4)); show((*table[1])(4)); show(root(16));`,
    shows: "8 5 4.00",
  },
  {
    name: "any number of arguments",
    top: `
      long sum(int count, ...) {
        va_list values;
        va_start(values, count);
        long total = va_arg(values, long);
        while (--count) total += va_arg(values, int);
        return total;
      }`,
    body: "show(sum(3, 70000L, 'a', (byte)3));",
    shows: "70100",
  },
  {
    name: "constexpr sizes an array",
    top: `
      constexpr int factorial(int n) { return n < 2 ? 1 : n * factorial(n - 1); }
      int cells[factorial(4)];`,
    body: "show(sizeof cells);",
    shows: "48",
  },
  {
    name: "small functions that a loop calls",
    top: `
      int total;
      void swap(int &a, int &b) { int kept = a; a = b; b = kept; }
      int clamp(int value, int top) { if (value > top) return top; value++; return value; }
      void add(int value) { if (!value) return; total += value; }`,
    body: `
      int list[] = {1, 5, 0};
      for (int i = 0; i < 2; i++) {
        swap(list[i], list[i + 1]);
        int value = list[i];
        value = clamp(clamp(value, 3), value + 2) * 10 + clamp(value, 9);
        add(list[i]);
        show(value);
      }
      show(list[2]); show(total);`,
    shows: "46 21 1 5",
  },
  {
    name: "loops that fill an array, or count with small and large types",
    top: `
      long longs[9];
      byte bytes[9];`,
    body: `
      int i;
      for (i = 1; i < 8; i += 3) longs[i + 1] = -70000;
      show(i); show(longs[8]); show(longs[7]);
      for (i = 0; i < 9; i++) bytes[i] = i;
      show(bytes[8]);
      byte passes = 0;
      for (byte b = 250; b < 255; b += 3) passes++;
      for (long l = 65534; l < 65538; l++) passes += l & 1 ? 2 : 0;
      show(passes);`,
    shows: "10 -70000 0 8 91",
  },
];

test.each(CASES)("$name", ({ top, body, shows }) => {
  expect(outputOf(body, top)).toBe(shows);
});
