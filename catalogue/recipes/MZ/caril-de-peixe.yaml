title: {fr: Caril de peixe, en: Caril de peixe}
aliases: [peixe com coco]
summary:
  fr: Poisson étagé à cru avec tomate et poivron, puis poché au lait de coco, le déjeuner d’Inhambane à Pemba.
  en: Fish layered raw with tomato and green pepper, then poached in coconut milk, lunch from Inhambane to Pemba.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Caril de peixe, en: Caril de peixe}, alternatives: [mz-xima]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy orange, toppings: [fish_steak, pepper]}
ingredients:
  - 800 g red_snapper | en darnes | in steaks
  - 3 clove garlic | pilé | crushed
  - 1 lemon
  - 1 tbsp vegetable_oil
  - 2 onion | en rondelles | sliced
  - 3 tomato | en rondelles | sliced
  - 1 green_pepper | en anneaux | in rings
  - 300 ml coconut_milk
  - 2 bird_chilli optional
  - 320 g rice for_starch
  - salt
steps:
  - fr: Assaisonnez le vivaneau d’ail, de jus de citron et de sel.
    en: Season the snapper with the garlic, lemon juice and salt.
  - fr: Huilez une sauteuse et superposez les oignons, les tomates, le poivron, puis le poisson. Couvrez et laissez suer 12 min à feu moyen.
    en: Oil a wide pan and layer the onions, tomatoes, green pepper and then the fish. Cover and sweat over medium heat for 12 min.
  - fr: Versez le lait de coco, ajoutez les piments entiers et laissez frémir 12 min à découvert, en arrosant les darnes, jusqu’à ce qu’elles soient opaques.
    en: Pour in the coconut milk, add the whole chillies and simmer uncovered for 12 min, basting the steaks, until they are opaque.
  - fr: Pendant ce temps, jetez le riz dans le double de son volume d’eau salée en ébullition et cuisez-le 17 min à couvert, à feu doux.
    en: Meanwhile, tip the rice into double its volume of salted water at the boil and cook it, covered, on low heat for 17 min.
    for_starch: true
