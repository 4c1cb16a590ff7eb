title: {fr: Harira au carvi, en: Caraway harira}
aliases: [harira kerouiya, harira karwiya, حريرة الكروية]
summary:
  fr: Soupe blanche de Fès au carvi, à la menthe et au citron, bue pour alléger les repas de l’Aïd.
  en: A white Fez soup of caraway, mint and lemon, sipped to lighten the meals of Eid.
type: soup
servings: 4
minutes: 25
frequency: regional
occasions: [eid_adha]
keeps: 2
art: {vessel: bowl, plating: pool, sauce: creamy cream, toppings: [mint, lime yellow], finish: spice}
ingredients:
  - 90 g wheat_flour
  - 1.2 l water
  - 1 tbsp caraway | moulu | ground
  - 0.5 bunch mint | ciselée | shredded
  - 2 mastic
  - 1 lemon
  - 20 g butter
  - salt
steps:
  - fr: Délayez la farine dans l’eau froide et passez au tamis au-dessus d’une casserole.
    en: Whisk the flour into the cold water and pour through a sieve into a saucepan.
  - fr: Amenez à ébullition en fouettant, puis laissez frémir 12 min, jusqu’à ce que le goût de cru disparaisse.
    en: Bring to the boil, whisking, then simmer for 12 min until the raw taste has gone.
  - fr: Pilez le mastic avec du sel et ajoutez-le avec le carvi, la menthe et le beurre. Cuisez 3 min.
    en: Pound the mastic with salt and add it with the caraway, mint and butter. Cook for 3 min.
  - fr: Acidulez du jus de citron hors du feu et servez dans des bols.
    en: Add the lemon juice off the heat and serve in bowls.
