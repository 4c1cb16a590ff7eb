title: {fr: Smocha, en: Smocha}
aliases: [smokie chapati, smokie pasua]
summary:
  fr: Saucisse fumée fendue, garnie de crudités et roulée dans un chapati, vendue aux arrêts de matatu.
  en: A split smoked sausage filled with relish and rolled in a chapati, sold at matatu stops.
type: snack
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [roll gold, sausage, tomato]}
ingredients:
  - 4 pork_sausage | fumées | smoked
  - 2 tomato
  - 0.5 red_onion
  - 2 tbsp fresh_coriander
  - 4 chapati
  - 2 tbsp ketchup
  - salt
steps:
  - fr: Faites rouler les saucisses dans une poêle 12 min à feu moyen, jusqu’à ce qu’elles soient cuites à cœur.
    en: Roll the sausages around a pan over medium heat for 12 min, until cooked through.
  - fr: Pendant ce temps, hachez menu les tomates, l’oignon et la coriandre, et salez.
    en: Meanwhile, chop the tomatoes, onion and coriander small, and season.
  - fr: Fendez les saucisses, posez-les sur les chapatis chauds, garnissez de crudités et de ketchup, et roulez serré.
    en: Split the sausages, lay them on the warm chapatis, fill with the relish and ketchup, and roll tightly.
