title: {fr: Meefoon frit, en: Fried meefoon}
aliases: [mee foon, mifoun, vermicelles de riz sautés]
summary:
  fr: Vermicelles de riz sautés au chou et aux rubans d’omelette, un dîner léger de la cuisine sino-mauricienne.
  en: Rice vermicelli stir-fried with cabbage and omelette ribbons, a light Sino-Mauritian dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 28
frequency: sometimes
keeps: 1
art: {vessel: bowl, plating: crown, base: noodles beige, toppings: [cabbage, carrot, pepper yellow], finish: herbs}
ingredients:
  - 300 g rice_vermicelli
  - 4 egg
  - 250 g cabbage
  - 2 carrot
  - 3 spring_onion
  - 2 clove garlic
  - 3 tbsp soy_sauce
  - 3 tbsp vegetable_oil
  - 0.5 tsp white_pepper
steps:
  - fr: Laissez les vermicelles de riz 4 min dans de l’eau bouillante, hors du feu, puis rincez-les à froid ; ils doivent rester fermes.
    en: Leave the rice vermicelli in boiling water for 4 min, off the heat, then rinse them cold; they should stay firm.
  - fr: Émincez finement le chou et les oignons verts, râpez les carottes et hachez l’ail.
    en: Finely shred the cabbage and spring onions, grate the carrots and chop the garlic.
  - fr: Dans un wok, cuisez les œufs battus 3 min en omelette mince avec un tiers de l’huile. Roulez-la et coupez-la en rubans.
    en: In a wok, cook the beaten eggs for 3 min as a thin omelette with a third of the oil. Roll it up and cut it into ribbons.
  - fr: Faites sauter l’ail, le chou et les carottes 3 min à feu vif dans le reste d’huile.
    en: Stir-fry the garlic, cabbage and carrots in the remaining oil for 3 min over high heat.
  - fr: Ajoutez les vermicelles, la sauce soja et le poivre blanc, et mélangez 3 min en les soulevant, pour les colorer sans les casser. Couronnez d’omelette et d’oignons verts.
    en: Add the vermicelli, soy sauce and white pepper, and lift and turn for 3 min to brown them without breaking. Top with the omelette and spring onions.
