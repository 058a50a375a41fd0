# Names that say what a substance is or does, but not what it was made from.
category: substance
entries:
  - id: fat
    name: Fat
    origin: either
    sources: any
    en: fat
    fr: graisse | matière grasse | gras
    de: Fett
    es: grasa | materia grasa
    it: grasso | materia grassa
    nl: vet | vetten | vetstof
    pt: gordura | matéria gorda
    pl: tłuszcz
    short: A solid fat, which may come from palm, coconut or shea, or from milk, pigs or cattle.
    more: The bare word leaves the source open, which is why it is orange. Look for the word vegetable or for the name of a plant beside it.
  - id: protein
    name: Protein
    origin: either
    sources: any
    en: protein
    fr: protéine | protéique
    de: Protein | Eiweiß
    es: proteína | proteico
    it: proteina | proteico
    nl: eiwit | eiwitten | proteïne
    pt: proteína | proteico
    pl: białko | białek | białkowy | proteina
    short: Concentrated protein, taken from pulses and grains or from milk, egg and meat.
    more: Its colour depends on the source, which labels nearly always name. In German, Dutch and Polish the same word on its own can also mean egg white.
