title: {fr: Sandwich thon et harissa, en: Tuna and harissa sandwich}
aliases: [ton ou lahrour, thon w lhror, طون والحرور]
summary:
  fr: Le casse-croûte que l’épicier du coin prépare sur son comptoir pour les ouvriers et les étudiants.
  en: The sandwich that the corner grocer makes on his counter for workers and students.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 10
frequency: sometimes
keeps: 0
same_as: ly-sandwich-thon-harissa
art: {vessel: enamel, plating: pile, toppings: [sandwich, olive, chilli]}
ingredients:
  - 420 g round_bread
  - 2 tin tinned_tuna
  - 1 tomato
  - 1 tbsp harissa optional
  - 4 processed_cheese
  - 40 g green_olives optional | dénoyautées | pitted
steps:
  - fr: Râpez la tomate et écrasez-la à la fourchette avec le thon égoutté et la harissa.
    en: Grate the tomato and fork it together with the drained tuna and the harissa.
  - fr: Coupez le pain en demi-lunes, ouvrez-les et étalez le fromage fondu à l’intérieur.
    en: Cut the bread into half-moons, open them up and spread the processed cheese inside.
  - fr: Remplissez de thon, glissez-y les olives et aplatissez de la paume pour que la mie s’imbibe.
    en: Fill with the tuna, tuck in the olives and flatten with your palm so that the crumb soaks it up.
