title: {fr: Zoumita, en: Zummeeta}
aliases: [zumita, zamita, زميتة]
summary:
  fr: Pâte d’orge grillée au cumin et à l’huile d’olive, le petit-déjeuner des bergers et des voyageurs.
  en: A dough of roasted barley with cumin and olive oil, the breakfast of shepherds and travellers.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
occasions: [suhoor]
keeps: 1
art: {vessel: clay, plating: pile, toppings: [fritter tan, date]}
ingredients:
  - 240 g barley_flour
  - 1 tsp cumin
  - 1 tsp ground_coriander
  - 220 ml water
  - 3 tbsp olive_oil
  - 8 dates optional
  - 0.5 tsp salt
steps:
  - fr: Remuez la farine d’orge 14 min dans une grande poêle à feu moyen, jusqu’à ce qu’elle soit brun clair. Ajoutez cumin, coriandre et sel.
    en: Stir the barley flour in a large pan over medium heat for 14 min, until light brown. Add the cumin, coriander and salt.
  - fr: Dans une jatte, aspergez-la de l’eau froide et rassemblez-la du bout des doigts en une pâte qui s’effrite un peu.
    en: In a bowl, sprinkle it with the cold water and gather it with your fingertips into a slightly crumbly dough.
  - fr: Serrez des bouchées dans le poing, trempez-les dans l’huile et mangez-les avec les dattes.
    en: Squeeze mouthfuls in your fist, dip them in the oil and eat with the dates.
