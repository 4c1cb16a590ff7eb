title: {fr: Banane malaxée, en: Topsi banana}
aliases: [topsi banana, tapsi banana, malaxé de banane]
summary:
  fr: Bananes vertes cuites dans une sauce d’arachide au poisson fumé, le plat unique des familles de l’Ouest.
  en: Green bananas cooked in a peanut and smoked fish sauce, the one-pot meal of families in the West.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: pool, sauce: creamy tan orange, toppings: [whole_plantain beige, smoked_fish]}
ingredients:
  - 10 green_banana
  - 150 g raw_peanuts
  - 200 g smoked_fish
  - 2 tomato
  - 1 onion
  - 15 g ginger
  - 2 tbsp ground_crayfish
  - 3 tbsp palm_oil
  - 900 ml water
  - salt
steps:
  - fr: Pelez les bananes vertes, grattez leurs fils et plongez-les au fur et à mesure dans de l’eau froide pour qu’elles ne noircissent pas.
    en: Peel the green bananas, scrape off their strings and drop them into cold water as you go so they do not blacken.
  - fr: Chauffez les arachides 5 min à sec, puis mixez-les avec les tomates, l’oignon, le gingembre et l’eau.
    en: Warm the peanuts in a dry pan for 5 min, then blend with the tomatoes, onion, ginger and water.
  - fr: Versez sur les bananes égouttées, ajoutez le poisson fumé sans arêtes, salez et cuisez 30 min à feu moyen, à demi couvert, en raclant souvent le fond de la marmite.
    en: Pour over the drained bananas, add the boned smoked fish, season and cook, half covered, for 30 min over medium heat, scraping the bottom of the pot often.
  - fr: Ajoutez l’huile de palme et la poudre de crevettes, puis malaxez à la spatule 15 min sur feu doux. Les bananes s’émoussent et lient la sauce.
    en: Add the palm oil and ground crayfish, then turn with a wooden spoon for 15 min over low heat. The bananas lose their edges and thicken the sauce.
