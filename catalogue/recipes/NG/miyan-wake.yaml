title: {fr: Miyan wake, en: Miyan wake}
aliases: [miyar wake, Hausa bean soup]
summary:
  fr: Sauce haoussa de niébé dépelliculé au gingembre, ici dans sa version sans viande, sur un tuwo de mil.
  en: A Hausa soup of skinned beans and ginger, here in its meatless version, over millet tuwo.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: regional
keeps: 3
freezes: true
starch: {side: ng-tuwo-gero, dish: {fr: Miyan wake, en: Miyan wake}, alternatives: [ng-tuwo-shinkafa, ng-tuwo-masara, ng-semo, ng-poundo, ng-eba, ng-amala]}
art: {vessel: clay, plating: beside, base: ball grey, sauce: beans gold orange, toppings: [leaves]}
ingredients:
  - 180 g black_eyed_peas
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 15 g ginger
  - 1 tbsp soumbala
  - 2 tbsp palm_oil
  - 100 g amaranth_leaves
  - 1.2 l water | pour la sauce | for the soup
  - 280 g millet_flour for_starch
  - salt
steps:
  - fr: Humectez le niébé, concassez-le légèrement et lavez-le pour emporter les peaux. Faites-le bouillir dans l’eau, 10 min à feu vif et 30 min à feu doux.
    en: Dampen the black-eyed beans, crack them lightly and wash away the skins. Boil them in the water, 10 min over high heat and 30 min over low.
  - fr: Pilez les tomates, l’oignon, le piment, le gingembre et le soumbala. Faites-les revenir 6 min dans l’huile de palme et versez-les sur le niébé.
    en: Pound the tomatoes, onion, Scotch bonnet, ginger and locust beans. Fry them in the palm oil for 6 min and tip them onto the beans.
  - fr: Salez, fouettez pour défaire la moitié des grains, ajoutez l’amarante hachée et laissez mijoter 15 min.
    en: Season, whisk to break up half the beans, add the chopped amaranth leaves and simmer for 15 min.
  - fr: Pendant ce temps, faites le tuwo en tournant la farine de mil 12 min dans deux fois son volume d’eau bouillante, jusqu’à ce qu’il tienne à la louche.
    en: Meanwhile, make the tuwo by stirring the millet flour in twice its volume of boiling water for 12 min, until it holds the shape of a ladle.
    for_starch: true
