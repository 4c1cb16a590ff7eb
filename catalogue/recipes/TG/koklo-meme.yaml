title: {fr: Koklo mémé, en: Koklo mémé}
aliases: [poulet grillé togolais]
summary:
  fr: Poulet grillé au gingembre et à l’huile rouge, vendu le soir à Lomé avec des boules de maïs fermenté.
  en: Chicken grilled with ginger and red oil, sold at night in Lomé with fermented maize dumplings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 2
starch: {side: gh-kenkey, dish: {fr: Koklo mémé, en: Koklo mémé}, alternatives: [tg-akoume-nature, ci-alloco-nature]}
art: {vessel: board, plating: beside, base: ball cream, toppings: [drumstick rust, tomato, onion]}
ingredients:
  - 900 g chicken_thigh
  - 35 g ginger
  - 4 clove garlic
  - 1 lemon
  - 1 tsp chilli_powder optional
  - 2 tbsp palm_oil
  - 3 tomato
  - 1 red_onion
  - 3 kenkey for_starch
  - salt
steps:
  - fr: Incisez les cuisses de poulet et laissez-les 1 h au frais dans le gingembre et l’ail pilés, le jus de citron, le piment et du sel.
    en: Slash the chicken thighs and leave in the fridge for 1 h in the pounded ginger and garlic, lemon juice, chilli powder and salt.
  - fr: Grillez-les 30 min sur des braises modérées, en les tamponnant d’huile de palme, jusqu’à ce que le jus ne soit plus rosé.
    en: Grill over moderate coals for 30 min, dabbing with the palm oil, until the juices are no longer pink.
  - fr: Pendant ce temps, concassez les tomates avec l’oignon rouge et salez.
    en: Meanwhile, chop the tomatoes with the red onion and season with salt.
  - fr: Réchauffez le kenkey à la vapeur et coupez-le en tranches.
    en: Steam the kenkey until hot and cut it into slices.
    for_starch: true
  - fr: Servez le poulet avec le condiment à la tomate.
    en: Serve the chicken with the tomato relish.
