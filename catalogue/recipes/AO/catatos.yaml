title: {fr: Catatos, en: Catatos}
summary:
  fr: Chenilles sautées à l’ail jusqu’à être croustillantes, la spécialité du Uíge que l’on grignote avant le repas.
  en: Caterpillars fried with garlic until crisp, the Uíge speciality nibbled before a meal.
type: starter
servings: 4
minutes: 60
frequency: regional
keeps: 2
art: {vessel: enamel, plating: pile, toppings: [prawn dark_brown, onion, chilli]}
ingredients:
  - 140 g dried_caterpillars
  - 5 clove garlic
  - 1 onion
  - 2 bird_chilli optional
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Laissez les chenilles ramollir 20 min dans de l’eau tiède et rincez-les plusieurs fois.
    en: Let the caterpillars soften in warm water for 20 min and rinse several times.
  - fr: Cuisez-les 20 min à l’eau salée, puis séchez-les dans un linge.
    en: Cook them for 20 min in salted water, then dry in a cloth.
  - fr: Faites-les frire 8 min dans l’huile, ajoutez l’oignon, l’ail et les piments émincés et faites sauter encore 4 min.
    en: Fry them in the oil for 8 min, add the sliced onion, garlic and chillies and toss for 4 min more.
