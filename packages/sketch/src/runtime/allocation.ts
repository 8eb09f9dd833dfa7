import { OUT_OF_MEMORY } from "@uno/sketch/machine/run-faults";
import type { RuntimeCall, RuntimeModule } from "@uno/sketch/runtime/module";

export const ALLOCATE_CYCLES = 110;
export const RELEASE_CYCLES = 120;

function forget({ arrayEnds }: RuntimeCall, block: number): void {
  arrayEnds.fill(0, block, arrayEnds[block] ?? 0);
}

/** Also tells the machine where the block ends, so that it can check indexes. */
function resize(call: RuntimeCall, old: number, size: number): number {
  call.cycles += ALLOCATE_CYCLES;
  const block = call.memory.heap.resize(old, size);
  if (block === 0) return 0;
  forget(call, old);
  call.arrayEnds.fill(block + size, block, block + size);
  return block;
}

/** The heap of stdlib.h, what `new` and `delete` call, and sorting. */
export const allocation: RuntimeModule = {
  header: `
void *malloc(size_t size);
void *realloc(void *block, size_t size);
void free(void *block);
void *calloc(size_t count, size_t size) {
  void *block = malloc(count * size);
  return block ? memset(block, 0, count * size) : block;
}
char *strdup(const char *text) {
  char *copy = (char *)malloc(strlen(text) + 1);
  return copy ? strcpy(copy, text) : copy;
}

char *__allocate(size_t count, size_t size);
char *__endOfBlock(void *block);
void *__new(size_t count, size_t size, void (*make)(void *)) {
  char *block = __allocate(count, size);
  if (make) for (size_t i = 0; i < count; i++) make(block + i * size);
  return block;
}
void __delete(char *block, size_t step, void (*destroy)(void *)) {
  if (!block) return;
  if (destroy && step == 0) destroy(block);
  else if (destroy) for (char *end = __endOfBlock(block); end > block; ) destroy(end -= step);
  free(block);
}

void qsort(void *items, size_t count, size_t size, int (*compare)(const void *, const void *)) {
  char *first = (char *)items;
  for (size_t gap = count / 2; gap > 0; gap /= 2) {
    size_t reach = gap * size;
    for (char *next = first + reach; next < first + count * size; next += size) {
      for (char *at = next; at >= first + reach && compare(at - reach, at) > 0; at -= reach) {
        for (char *cell = at; cell < at + size; cell++) {
          char kept = *cell;
          *cell = *(cell - reach);
          *(cell - reach) = kept;
        }
      }
    }
  }
}
`,
  natives: {
    malloc: (call, size) => resize(call, 0, size),
    realloc: resize,
    free: (call, block) => {
      call.cycles += RELEASE_CYCLES;
      forget(call, block);
      call.memory.heap.release(block);
    },
    __allocate: (call, count, size) => {
      const block = resize(call, 0, count * size) || call.fault(OUT_OF_MEMORY);
      call.ram.fill(0, block, block + count * size);
      return block;
    },
    __endOfBlock: (call, block) => call.arrayEnds[block],
  },
};
