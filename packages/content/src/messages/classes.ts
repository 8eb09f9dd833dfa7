import { defineStrings } from "@uno/content/language";

/** Mistakes with structs and classes. */
export const classMessages = defineStrings("classes", {
  en: {
    notAnObject: {
      message: ".{{name}} does not work here, because this is {{type}}.",
      hint: "Only objects have parts after a dot. Check the name in front of the dot.",
    },
    arrowNeeded: {
      message: "This is a pointer, so a dot does not work.",
      hint: "Write ->{{name}}",
    },
    dotNeeded: {
      message: "This is not a pointer, so -> does not work.",
      hint: "Write .{{name}}",
    },
    methodNotCalled: {
      message: "{{name}} is a function, and its brackets are missing.",
      hint: "Write {{name}}( ) with any values inside the brackets.",
    },
    objectNeeded: {
      message: "{{name}} belongs to an object of {{owner}}.",
      hint: "Write the object's name and a dot in front of it.",
    },
    hiddenMethod: {
      message:
        "{{owner}} has its own {{name}}. It hides the one in {{base}} that takes these values.",
      hint: "To use both, add this line to {{owner}}: using {{base}}::{{name}};",
    },
    writesOneCharacter: {
      message: "This write takes only one character at a time.",
      hint: "Use print for a whole text, or write the characters one by one in a for loop.",
    },
    privateMember: {
      message: "{{name}} is private to {{owner}}.",
      hint: "In your own class, write public: above it.",
    },
    privateBase: {
      message: "{{owner}} keeps its base class {{name}} private, so it cannot stand for one here.",
      hint: "Write it like this: class {{owner}} : public {{name}}",
    },
    notABase: {
      message: "{{name}} is not the base class of {{owner}}.",
      hint: "In front of ::, write the class that stands after the colon where {{owner}} begins.",
    },
    thisOutsideClass: {
      message: "this only exists inside a class's functions.",
      hint: "Use the object's name instead.",
    },
    hasNoMembers: {
      message: "{{name}} is not a class or an enum.",
      hint: "Check the name.",
    },
    incompleteType: {
      message: "{{type}} is not fully written at this point.",
      hint: "Move {{type}} above this line. Inside itself, a struct can only hold a pointer to its own kind.",
    },
    noConstructor: {
      message: "{{type}} has no constructor that takes these values.",
      hint: "Write a constructor. A plain struct without starting values inside can be filled with { }.",
    },
    constantFieldUnset: {
      message:
        "{{name}} in {{owner}} is const, so it needs its value right away. Here it gets none.",
      hint: "Give {{name}} a value in {{owner}}, or in { } where you make the object. If it should change later, remove const.",
    },
    fieldWithBrackets: {
      message: "Inside a class, {{name}} cannot get its values in round brackets.",
      hint: "Use curly brackets instead: {{name}}{…};",
    },
    constructorWithType: {
      message:
        "{{name}} is named like its class, so it is the constructor. That has no type in front.",
      hint: "Remove the type, such as void, in front of {{name}}.",
    },
    staticWithValue: {
      message: "A static variable that can change gets its value below the class.",
      hint: "Leave out the value here. After the class, write for example: int {{owner}}::{{name}} = 0;",
    },
    methodNotAnnounced: {
      message: "{{owner}} does not announce a {{name}} like this one.",
      hint: "Write it inside the class too, with the same types in the brackets.",
    },
    overridesNothing: {
      message: "{{name}} says override, but the base class has no virtual {{name}} like it.",
      hint: "Write virtual in front of it in the base class, and use the same name and types in both.",
    },
    overrideResultDiffers: {
      message: "{{name}} must give back the same type as in the base class.",
      hint: "Write {{type}} in front of {{name}}.",
    },
    abstractClass: {
      message: "An object of {{type}} cannot be made, because {{name}} is not written.",
      hint: "Write the function {{name}} in your class.",
    },
    multipleBases: {
      message: "A class with more than one base class is not supported in the simulator.",
      hint: "Keep one base class, and make the other one a variable inside your class.",
    },
    fieldOrder: {
      message: ".{{name}} comes too early: .{{expected}} is next.",
      hint: "Name the parts in the same order as in the struct, and leave none out in between.",
    },
    objectWithBrackets: {
      message: "With empty round brackets, {{name}} is a function and not an object.",
      hint: "Take away the ( ) after {{name}}.",
    },
  },
  de: {
    notAnObject: {
      message: ".{{name}} geht hier nicht, denn das ist {{type}}.",
      hint: "Nur Objekte haben Teile hinter einem Punkt. Prüfe den Namen vor dem Punkt.",
    },
    arrowNeeded: {
      message: "Das ist ein Zeiger, deshalb geht kein Punkt.",
      hint: "Schreibe ->{{name}}",
    },
    dotNeeded: {
      message: "Das ist kein Zeiger, deshalb geht -> nicht.",
      hint: "Schreibe .{{name}}",
    },
    methodNotCalled: {
      message: "{{name}} ist eine Funktion, und ihre Klammern fehlen.",
      hint: "Schreibe {{name}}( ) und die Werte in die Klammern.",
    },
    objectNeeded: {
      message: "{{name}} gehört zu einem Objekt von {{owner}}.",
      hint: "Schreibe den Namen des Objekts und einen Punkt davor.",
    },
    hiddenMethod: {
      message:
        "{{owner}} hat ein eigenes {{name}}. Es verdeckt das aus {{base}}, das zu diesen Werten passt.",
      hint: "Um beide zu benutzen, ergänze in {{owner}} diese Zeile: using {{base}}::{{name}};",
    },
    writesOneCharacter: {
      message: "Dieses write nimmt immer nur ein Zeichen.",
      hint: "Nimm print für einen ganzen Text oder schreibe die Zeichen einzeln in einer for-Schleife.",
    },
    privateMember: {
      message: "{{name}} ist in {{owner}} privat.",
      hint: "Schreibe in deiner eigenen Klasse public: darüber.",
    },
    privateBase: {
      message:
        "{{owner}} hält seine Basisklasse {{name}} privat und kann hier nicht für sie stehen.",
      hint: "Schreibe es so: class {{owner}} : public {{name}}",
    },
    notABase: {
      message: "{{name}} ist nicht die Basisklasse von {{owner}}.",
      hint: "Schreibe vor :: die Klasse, die am Anfang von {{owner}} hinter dem Doppelpunkt steht.",
    },
    thisOutsideClass: {
      message: "this gibt es nur in den Funktionen einer Klasse.",
      hint: "Nimm stattdessen den Namen des Objekts.",
    },
    hasNoMembers: {
      message: "{{name}} ist keine Klasse und kein enum.",
      hint: "Prüfe den Namen.",
    },
    incompleteType: {
      message: "{{type}} ist an dieser Stelle noch nicht fertig beschrieben.",
      hint: "Verschiebe {{type}} über diese Zeile. In sich selbst kann ein struct nur einen Zeiger auf seine Art haben.",
    },
    noConstructor: {
      message: "{{type}} hat keinen Konstruktor für diese Werte.",
      hint: "Schreibe einen Konstruktor. Ein einfaches struct ohne Startwerte darin kannst du mit { } füllen.",
    },
    constantFieldUnset: {
      message:
        "{{name}} in {{owner}} ist const und braucht seinen Wert sofort. Hier bekommt es keinen.",
      hint: "Gib {{name}} in {{owner}} einen Wert oder in { } dort, wo du das Objekt anlegst. Soll es sich später ändern, entferne const.",
    },
    fieldWithBrackets: {
      message: "In einer Klasse kann {{name}} seine Werte nicht in runden Klammern bekommen.",
      hint: "Nimm stattdessen geschweifte Klammern: {{name}}{…};",
    },
    constructorWithType: {
      message:
        "{{name}} heißt wie seine Klasse und ist darum der Konstruktor. Davor steht kein Typ.",
      hint: "Entferne den Typ vor {{name}}, zum Beispiel void.",
    },
    staticWithValue: {
      message: "Eine veränderbare static-Variable bekommt ihren Wert unter der Klasse.",
      hint: "Lass den Wert hier weg. Schreibe nach der Klasse zum Beispiel: int {{owner}}::{{name}} = 0;",
    },
    methodNotAnnounced: {
      message: "{{owner}} kündigt kein solches {{name}} an.",
      hint: "Schreibe es auch in die Klasse, mit denselben Typen in den Klammern.",
    },
    overridesNothing: {
      message:
        "Bei {{name}} steht override, aber die Basisklasse hat kein solches {{name}} mit virtual.",
      hint: "Schreibe in der Basisklasse virtual davor und nimm in beiden denselben Namen und dieselben Typen.",
    },
    overrideResultDiffers: {
      message: "{{name}} muss denselben Typ zurückgeben wie in der Basisklasse.",
      hint: "Schreibe {{type}} vor {{name}}.",
    },
    abstractClass: {
      message: "Ein Objekt von {{type}} geht nicht, weil {{name}} nicht geschrieben ist.",
      hint: "Schreibe die Funktion {{name}} in deiner Klasse.",
    },
    multipleBases: {
      message: "Eine Klasse mit mehr als einer Basisklasse wird im Simulator nicht unterstützt.",
      hint: "Behalte eine Basisklasse und mach die andere zu einer Variable in deiner Klasse.",
    },
    fieldOrder: {
      message: ".{{name}} kommt zu früh: Als Nächstes ist .{{expected}} dran.",
      hint: "Nenne die Teile in derselben Reihenfolge wie im struct und lass dazwischen keines aus.",
    },
    objectWithBrackets: {
      message: "Mit leeren runden Klammern ist {{name}} eine Funktion und kein Objekt.",
      hint: "Lösche die ( ) hinter {{name}}.",
    },
  },
});
