title: {fr: Caldo branco, en: Caldo branco}
aliases: [caldo blufo, kaldu branku]
summary:
  fr: Mulet poché avec oignon et citron, sans tomate ni huile rouge, le repas rapide de tous les jours.
  en: Mullet poached with onion and lemon, with no tomato or red oil, the quick everyday meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
starch: {side: ci-riz-blanc, dish: {fr: Caldo branco, en: Caldo branco}, alternatives: [cm-manioc-bouilli]}
art: {vessel: clay, plating: beside, base: rice, sauce: clear cream, toppings: [fish_steak, onion caramel, lime yellow]}
ingredients:
  - 800 g mullet | en tronçons | in thick pieces
  - 3 clove garlic
  - 2 bird_chilli optional
  - 2 lemon
  - 2 onion | en fines rondelles | in thin rings
  - 1 tbsp vegetable_oil
  - 400 g rice for_starch
  - salt
steps:
  - fr: Pilez l’ail et les piments avec du sel, mouillez du jus des citrons et roulez-y le mulet.
    en: Pound the garlic and chillies with salt, sprinkle with the lemon juice and roll the mullet in it.
  - fr: Rangez les oignons puis le poisson dans une casserole, avec l’huile et de l’eau à mi-hauteur. Couvrez et laissez frémir 18 min.
    en: Layer the onions and then the fish in a pan, with the oil and water to half cover. Put on the lid and simmer for 18 min.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux, dans deux fois son volume d’eau salée.
    en: Meanwhile, cook the rice under a lid on low heat for 18 min, in twice its volume of salted water.
    for_starch: true
  - fr: Servez le poisson avec beaucoup de son bouillon acide.
    en: Serve the fish with plenty of its sharp broth.
