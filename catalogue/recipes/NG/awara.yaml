title: {fr: Awara, en: Awara}
aliases: [beske, soya wara, fried tofu]
summary:
  fr: Cubes de caillé de soja frits et pimentés, vendus matin et soir aux carrefours du Nord.
  en: Cubes of fried soya curd with chilli, sold morning and evening at northern crossroads.
type: snack
meals: [breakfast]
servings: 4
minutes: 40
frequency: regional
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [square gold, onion purple, cabbage], finish: spice}
ingredients:
  - 600 g tofu | ferme | firm
  - 1 red_onion
  - 120 g cabbage
  - 1 tsp chilli_powder optional
  - 0.5 tsp ground_ginger
  - 500 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Pressez le tofu 15 min sous une planche lestée, coupez-le en pavés et salez-les.
    en: Press the tofu under a weighted board for 15 min, cut it into blocks and salt them.
  - fr: Épongez-les et plongez-les 6 min par fournée dans l’huile à 180 °C, jusqu’à ce qu’ils aient une peau dorée. Égouttez bien.
    en: Blot them and lower into the oil at 180 °C for 6 min per batch, until they have a golden skin. Drain well.
  - fr: Secouez-les aussitôt avec le piment et le gingembre.
    en: Shake them straight away with the chilli powder and ginger.
  - fr: Servez sous une poignée d’oignon et de chou crus, émincés fin.
    en: Serve under a scattering of finely sliced raw onion and cabbage.
