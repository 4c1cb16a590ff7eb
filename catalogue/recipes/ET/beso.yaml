title: {fr: Beso, en: Beso}
aliases: [besso, beso firfir]
summary:
  fr: Farine d’orge grillée, humectée et pressée en bouchées, le petit-déjeuner des bergers et des coureurs.
  en: Roasted barley flour, moistened and pressed into bites, the breakfast of herders and runners.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
goes_with: [et-shai]
art: {vessel: calabash, plating: pile, toppings: [meatball tan], finish: spice}
ingredients:
  - 260 g barley_flour
  - 220 ml water
  - 2 tbsp niter_kibbeh
  - 1 tsp berbere optional
  - salt
steps:
  - fr: Torréfiez la farine d’orge à sec 10 min à feu moyen, sans cesser de remuer, jusqu’à ce qu’elle soit blonde et odorante.
    en: Toast the barley flour in a dry pan over medium heat for 10 min, stirring constantly, until tan and fragrant.
  - fr: Faites bouillir l’eau avec le niter kibbeh, le berbéré et du sel.
    en: Boil the water with the niter kibbeh, berbere and salt.
  - fr: Aspergez-en la farine en remuant pour former de grosses miettes humides. Dès qu’elles sont maniables, serrez-les dans le poing.
    en: Sprinkle it over the flour, stirring into large damp crumbs. Once cool enough to handle, squeeze them in your fist.
