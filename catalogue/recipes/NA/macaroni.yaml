title: {fr: Macaronis, en: Macaroni}
summary:
  fr: Les coudes de pâtes qui, en ville, remplacent souvent le pap sous la viande en sauce.
  en: The pasta elbows that often replace pap under meat and gravy in town.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 2
art: {vessel: plate, plating: pool, base: macaroni}
ingredients:
  - 360 g macaroni
  - 2.5 l water
  - 1.5 tsp salt
  - 2 tsp vegetable_oil
steps:
  - fr: "Versez les macaronis dans l’eau bouillante avec le sel et laissez-les 10 min : on les aime bien tendres."
    en: "Pour the macaroni into the boiling water with the salt and leave for 10 min: it is liked quite soft."
  - fr: Égouttez-les et enrobez-les d’huile pour qu’ils ne collent pas.
    en: Drain it and coat with the oil so that it does not stick.
