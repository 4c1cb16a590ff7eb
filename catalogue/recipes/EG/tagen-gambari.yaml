title: {fr: Tagen gambari, en: Tagen gambari}
aliases: [طاجن جمبري]
summary:
  fr: Crevettes passées au four dans une sauce au poivron et au céleri, comme à Suez.
  en: Prawns finished in the oven in a pepper and celery sauce, as they are in Suez.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: rare
keeps: 1
goes_with: [eg-salatet-tahina]
starch: {side: eg-pain-baladi, dish: {fr: Tagen gambari, en: Tagen gambari}, alternatives: [eg-roz-abyad]}
art: {vessel: clay, plating: pool, sauce: chunky rust, toppings: [prawn, pepper green, lime]}
ingredients:
  - 800 g prawns | à décortiquer | to be shelled
  - 2 onion | émincés | sliced
  - 1 green_pepper | émincé | sliced
  - 1 celery | branche hachée | stick, chopped
  - 4 clove garlic | hachées | chopped
  - 3 tomato | concassées | chopped
  - 1 tsp cumin
  - 0.5 bunch dill
  - 3 tbsp vegetable_oil
  - 5 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Mettez un plat en terre dans le four et chauffez-le à 230 °C.
    en: Put a clay dish in the oven and heat it to 230 °C.
  - fr: Faites fondre les oignons, le poivron, le céleri et l’ail 8 min dans l’huile, puis 8 min encore avec les tomates, le cumin et du sel.
    en: Soften the onions, pepper, celery and garlic in the oil for 8 min, then for 8 min more with the tomatoes, cumin and salt.
  - fr: Mêlez-y les crevettes décortiquées et l’aneth, versez dans le plat chaud et enfournez 10 min, jusqu’à ce qu’elles soient roses et opaques.
    en: Stir in the shelled prawns and dill, tip into the hot dish and bake for 10 min, until pink and opaque.
  - fr: Apportez le plat encore bouillant avec le pain pita.
    en: Bring the dish still boiling, with the pitta.
    for_starch: true
