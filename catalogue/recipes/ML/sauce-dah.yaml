title: {fr: Riz sauce dah, en: Rice with dah sauce}
aliases: [da na, sauce oseille malienne]
summary:
  fr: Feuilles acides de dah et courge écrasée, liées à la pâte d’arachide, une sauce de village pour le déjeuner.
  en: Sour dah leaves and crushed pumpkin bound with peanut paste, a village sauce for lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy khaki, toppings: [pumpkin]}
ingredients:
  - 300 g sorrel_leaves
  - 100 g peanut_paste
  - 700 ml water | pour la sauce | for the sauce
  - 250 g pumpkin | en dés | diced
  - 4 shallot | pilées | pounded
  - 1 tbsp soumbala
  - 1 dried_chilli
  - 300 g rice
  - salt
steps:
  - fr: "Blanchissez l’oseille 3 min et pressez-la : elle perd ainsi son excès d’acidité."
    en: Blanch the sorrel for 3 min and squeeze it, which tames its sourness.
  - fr: Cuisez la pâte d’arachide dans l’eau 20 min à feu moyen, avec le potiron, les échalotes, le soumbala, le piment et du sel.
    en: Cook the peanut paste in the water over medium heat for 20 min with the pumpkin, shallots, locust beans, chilli and salt.
  - fr: Écrasez la moitié du potiron, ajoutez les feuilles et laissez 18 min à petits bouillons.
    en: Crush half the pumpkin, add the leaves and keep at a low bubble for 18 min.
  - fr: Pendant ce temps, cuisez le riz à couvert avec deux fois son volume d’eau, 18 min, et présentez la sauce à part.
    en: Meanwhile, cook the rice covered with twice its volume of water, 18 min, and bring the sauce separately.
