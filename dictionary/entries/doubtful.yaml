# Words that may or may not name an animal. They are orange, so that none is passed over or read as a plant.
category: made
entries:
  - id: two-meanings
    name: Word with two meanings
    origin: either
    vegetarian: unsure
    en: ox eye | knuckle | honeycomb | musk | bird's nest
    fr: bar | bleu | loup | couteaux | empereur | palette | choucroute
    de: Schnecke | Schnecken
    es: aguja | gallo | falda | erizo | locos | secreto
    it: fragolino | fragolini | colomba | cacciatore | stracciatella | razza | spatola | treccia | nodini | galletto
    nl: bot | been | hom | berliner
    pt: cavalinha | músculo | filhote | cachaço
    pl: sola | gąski | gąska | ren | prosię
    short: This word names an animal food in one sense and something harmless in another.
    more: Polish sola is a flatfish or a form of the word for salt, and Italian fragolino is a bream or a strawberry drink. The front of the pack will show which is meant.
  - id: unnamed-cut
    name: Fillet or cutlet
    origin: either
    vegetarian: unsure
    en: fillet | filet | cutlet | escalope | schnitzel | chops | ribs | kebab | kofta | goujons | tenders
    fr: filet | escalope | suprême | paupiette | hachis | brochette | cordon bleu
    de: Filet | Schnitzel | Geschnetzeltes | Roulade | Döner | Cordon bleu | Medaillons
    es: filete | milanesa | escalope | picadillo | brocheta
    it: filetto | cotoletta | scaloppina | spiedini | brasato
    nl: filet | schnitzel | spiesjes | satéstokjes
    pt: filé | filete | escalope | espetada
    pl: filet | sznycel | pieczeń | zrazy
    short: A cut that is nearly always meat or fish, though the label does not say of what.
    more: Soya, wheat and mushroom pieces are sold under the same names, and may be bound with egg. Look for a bracket that lists the parts.
