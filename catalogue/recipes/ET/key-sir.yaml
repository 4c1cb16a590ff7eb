title: {fr: Key sir, en: Key sir}
aliases: [key sir alicha, qey sir]
summary:
  fr: Betteraves et pommes de terre mijotées jusqu’à devenir pourpres, servies les jours de jeûne.
  en: Beetroot and potatoes simmered until deep purple, served on fasting days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 3
starch: {side: et-injera-achetee, dish: {fr: Key sir, en: Key sir}, alternatives: [et-injera, et-dabo]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: chunky crimson, toppings: [potato pink, chilli green]}
ingredients:
  - 4 beetroot | crues | raw
  - 2 potato
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 2 clove garlic | haché | chopped
  - 300 ml water
  - 1 green_chilli optional
  - 6 injera for_starch
  - salt
steps:
  - fr: Pelez les betteraves et les pommes de terre ; coupez les premières en petits dés, les secondes en gros.
    en: Peel the beetroot and potatoes; cut the first into small dice and the second into large.
  - fr: Passez l’oignon et l’ail 4 min dans l’huile, ajoutez les betteraves et l’eau, et laissez cuire à couvert 20 min à feu moyen.
    en: Turn the onion and garlic in the oil for 4 min, add the beetroot and water, and cover over medium heat for 20 min.
  - fr: Ajoutez les pommes de terre, salez et cuisez encore 18 min, jusqu’à ce que le jus soit sirupeux.
    en: Add the potatoes, season and cook for another 18 min, until the juice is syrupy.
  - fr: Relevez du piment vert émincé et servez tiède.
    en: Sharpen with the sliced green chilli and serve warm.
  - fr: Déposez sur les injeras.
    en: Spoon onto the injera.
    for_starch: true
