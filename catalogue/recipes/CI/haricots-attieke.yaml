title: {fr: Haricots à l’attiéké, en: Stewed beans with attiéké}
aliases: [attiéké haricot]
summary:
  fr: Niébé fondant et oignons frits sur de l’attiéké, le déjeuner bon marché des chantiers et des écoles.
  en: Soft beans and fried onions on attiéké, the cheap lunch of building sites and schools.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
art: {vessel: enamel, plating: beside, base: couscous cream, sauce: beans brown, toppings: [onion caramel, chilli]}
ingredients:
  - 260 g black_eyed_peas
  - 350 g attieke
  - 2 onion | émincés | sliced
  - 2 tomato | hachées | chopped
  - 1 tsp chilli_powder
  - 3 tbsp vegetable_oil
  - 1.2 l water
  - salt
steps:
  - fr: Triez le niébé, faites-le bouillir 10 min à gros bouillons dans l’eau, puis 50 min à feu doux et à couvert, jusqu’à ce qu’il s’écrase entre les doigts.
    en: Pick over the beans, boil them hard in the water for 10 min, then cover and simmer for 50 min, until they squash between your fingers.
  - fr: Pendant ce temps, faites brunir les oignons 12 min dans l’huile. Prélevez-en la moitié et faites fondre les tomates et le piment dans le reste.
    en: Meanwhile, brown the onions in the oil for 12 min. Take out half and soften the tomatoes and chilli powder in the rest.
  - fr: Versez cette sauce dans les haricots, salez et laissez épaissir 10 min.
    en: Tip this sauce into the beans, season and let them thicken for 10 min.
  - fr: Servez à la louche sur l’attiéké, égrené et réchauffé 5 min à la vapeur, avec les oignons réservés.
    en: Ladle over the attiéké, loosened and steamed for 5 min, and finish with the reserved onions.
