title: {fr: Riz sauce dah, en: Rice with dah sauce}
aliases: [sauce oseille malienne]
summary:
  fr: Feuilles acides de dah, l’oseille de Guinée, mijotées avec du poisson fumé et de la pâte d’arachide, pour le riz de midi.
  en: Sour dah, or roselle, leaves simmered with smoked fish and peanut paste, for midday rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce dah, en: Dah sauce}, alternatives: [ml-to-de-mil, ml-gnegnekini-nature, gn-fonio-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy khaki, toppings: [smoked_fish, pumpkin]}
ingredients:
  - 300 g sorrel_leaves
  - 100 g peanut_paste
  - 700 ml water | pour la sauce | for the sauce
  - 250 g pumpkin | en dés | diced
  - 4 shallot | pilées | pounded
  - 1 tbsp soumbala
  - 1 dried_chilli optional
  - 400 g rice for_starch
  - 150 g smoked_catfish | sans arêtes | boned
  - salt
steps:
  - fr: "Blanchissez l’oseille 3 min et pressez-la : elle perd ainsi son excès d’acidité."
    en: Blanch the sorrel for 3 min and squeeze it, which tames its sourness.
  - fr: Cuisez la pâte d’arachide dans l’eau 20 min à feu moyen, avec le silure fumé, le potiron, les échalotes, le soumbala, le piment et du sel.
    en: Cook the peanut paste in the water over medium heat for 20 min with the smoked catfish, pumpkin, shallots, locust beans, chilli and salt.
  - fr: Écrasez la moitié du potiron, ajoutez les feuilles et laissez 18 min à petits bouillons.
    en: Crush half the pumpkin, add the leaves and keep at a low bubble for 18 min.
  - fr: Pendant ce temps, cuisez le riz à couvert avec deux fois son volume d’eau salée, 18 min à feu doux, et présentez la sauce à part.
    en: Meanwhile, cook the rice covered with twice its volume of salted water, 18 min on low heat, and serve the sauce separately.
    for_starch: true
