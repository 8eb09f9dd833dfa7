import type { Cursor } from "@uno/sketch/syntax/cursor";
import { parseDeclaration } from "@uno/sketch/syntax/declarations";
import {
  expect,
  expectMemberName,
  expectNewName,
  expectSemicolon,
} from "@uno/sketch/syntax/expectations";
import { parseAssignment } from "@uno/sketch/syntax/expressions";
import { mistake } from "@uno/sketch/syntax/mistake";
import { parseUntilClosed } from "@uno/sketch/syntax/recovery";
import {
  parseAttributes,
  parsePlainType,
  parseScope,
  type Specifiers,
} from "@uno/sketch/syntax/specifiers";
import type { Access, EnumDeclaration, Path, RecordDeclaration } from "@uno/sketch/syntax/tree";

interface Tag {
  path: Path;
  definition: Specifiers["definition"];
}

const isAccess = (text: string): text is Access =>
  text === "public" || text === "protected" || text === "private";

/** The name after `struct` or `enum`, made up if there is none. */
function parseTagName(cursor: Cursor): { path: Path; name: string } {
  parseAttributes(cursor);
  const scope = parseScope(cursor);
  const name = cursor.at("{") || cursor.at(":") ? cursor.nameForNameless() : expectNewName(cursor);
  return { path: [...scope, name], name };
}

export function parseRecord(cursor: Cursor): Tag {
  const { text, line } = cursor.advance();
  const keyword = text as RecordDeclaration["keyword"];
  const { path, name } = parseTagName(cursor);
  const isKnown = cursor.typeNames.has(name);
  cursor.typeNames.add(name);
  const record: RecordDeclaration = {
    kind: "record",
    line,
    keyword,
    name,
    isInline: false,
    bases: [],
    members: null,
    friends: [],
  };
  let access: Access = keyword === "class" ? "private" : "public";

  cursor.accept("final");
  if (cursor.accept(":")) {
    do {
      const { text: written } = cursor.token;
      if (isAccess(written)) cursor.advance();
      const base = [...parseScope(cursor), expectMemberName(cursor)];
      record.bases.push({ path: base, access: isAccess(written) ? written : access });
    } while (cursor.accept(","));
  } else if (!cursor.at("{")) {
    const lacksBrace = cursor.unclosedBraces < 0 && !isKnown && !cursor.at(";") && !cursor.at("*");
    if (lacksBrace) throw mistake(line, "missingOpeningBrace");
    return { path, definition: isKnown && !cursor.at(";") ? null : record };
  }

  const members: NonNullable<RecordDeclaration["members"]> = [];
  const scope = cursor.openScope();
  record.members = members;
  parseUntilClosed(cursor, () => {
    const { text: first } = cursor.token;
    if (isAccess(first)) {
      access = first;
      cursor.advance();
      expect(cursor, ":");
    } else if (first === "friend" && /^(?:class|struct)$/.test(cursor.peek(1).text)) {
      cursor.moveTo(cursor.position + 2);
      record.friends.push(expectMemberName(cursor));
      expectSemicolon(cursor);
    } else if (!cursor.accept(";")) {
      for (const declaration of parseDeclaration(cursor, { className: name }))
        members.push({ access, declaration });
    }
  });
  cursor.closeScope(scope);
  return { path, definition: record };
}

export function parseEnum(cursor: Cursor): Tag {
  const { line } = cursor.advance();
  const scoped = cursor.accept("class") || cursor.accept("struct");
  const { path, name } = parseTagName(cursor);
  if (cursor.typeNames.has(name) && !cursor.at("{") && !cursor.at(":"))
    return { path, definition: null };

  cursor.typeNames.add(name);
  const underlying = cursor.accept(":") ? parsePlainType(cursor) : null;
  const enumerators: EnumDeclaration["enumerators"] = [];
  expect(cursor, "{");
  while (!cursor.at("}")) {
    const { line: at } = cursor.token;
    const enumerator = expectNewName(cursor);
    cursor.valueNames.add(enumerator);
    enumerators.push({
      line: at,
      name: enumerator,
      value: cursor.accept("=") ? parseAssignment(cursor) : null,
    });
    if (!cursor.accept(",")) break;
  }
  expect(cursor, "}", { inList: true });
  return { path, definition: { kind: "enum", line, name, scoped, underlying, enumerators } };
}
