title: {fr: Haricots à l’attiéké, en: Stewed beans with attiéké}
aliases: [attiéké haricot]
summary:
  fr: Niébé fondant et oignons frits sur de l’attiéké, le déjeuner bon marché des chantiers et des écoles.
  en: Soft beans and fried onions on attiéké, the cheap lunch of building sites and schools.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ci-attieke-nature, dish: {fr: Haricots mijotés, en: Stewed beans}, alternatives: [ci-riz-blanc, sn-pain]}
art: {vessel: enamel, plating: beside, base: couscous cream, sauce: beans brown, toppings: [onion caramel, chilli]}
ingredients:
  - 260 g black_eyed_peas
  - 350 g attieke for_starch
  - 2 onion | émincés | sliced
  - 2 tomato | hachées | chopped
  - 1 tsp chilli_powder optional
  - 3 tbsp vegetable_oil
  - 1.2 l water
  - salt
steps:
  - fr: Triez le niébé, faites-le bouillir 10 min à gros bouillons dans l’eau, puis 50 min à feu doux et à couvert, jusqu’à ce qu’il s’écrase entre les doigts.
    en: Pick over the beans, boil them hard in the water for 10 min, then cover and simmer for 50 min, until they squash between your fingers.
  - fr: Pendant ce temps, faites brunir les oignons 12 min dans l’huile. Prélevez-en la moitié et faites fondre les tomates et le piment dans le reste.
    en: Meanwhile, brown the onions in the oil for 12 min. Take out half and soften the tomatoes and chilli powder in the rest.
  - fr: Versez cette sauce dans les haricots, salez et laissez épaissir 10 min. Parsemez des oignons réservés.
    en: Tip this sauce into the beans, season and let them thicken for 10 min. Scatter with the reserved onions.
  - fr: Pendant ce temps, réchauffez l’attiéké 5 min à la vapeur et servez-le sous une louche de haricots.
    en: Meanwhile, steam the attiéké for 5 min and serve it under a ladle of beans.
    for_starch: true
