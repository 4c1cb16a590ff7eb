title: {fr: Pattes de poulet au curry, en: Curried chicken feet}
aliases: [maotwana, amanqina enkukhu, walkies]
summary:
  fr: Pattes gélatineuses dans une sauce épicée, sucées une à une près des stations de taxis.
  en: Gelatinous feet in a spicy gravy, sucked one by one beside the taxi ranks.
type: starter
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-stywe-pap]
art: {vessel: enamel, plating: pool, sauce: onion gold, toppings: [twist tan, chilli]}
ingredients:
  - 700 g chicken_feet
  - 1 onion
  - 1 tomato
  - 1 tbsp curry_powder
  - 0.5 tsp chilli_powder optional
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Ébouillantez les pattes de poulet, retirez la peau jaune et coupez les ongles.
    en: Scald the chicken feet, pull off the yellow skin and clip the nails.
  - fr: Cuisez-les 55 min dans de l’eau salée à hauteur, jusqu’à ce qu’elles soient cuites à cœur et molles aux jointures.
    en: Cook them in salted water to cover for 55 min, until cooked through and loose at the joints.
  - fr: Faites revenir l’oignon, la tomate, le curry et le piment 6 min dans l’huile.
    en: Fry the onion, tomato, curry powder and chilli powder in the oil for 6 min.
  - fr: Ajoutez les pattes et un peu de bouillon et faites réduire 15 min, jusqu’à ce qu’elles soient poisseuses.
    en: Add the feet and a little broth and reduce for 15 min, until they are sticky.
